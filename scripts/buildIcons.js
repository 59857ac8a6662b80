/** Renders the launcher, splash, notification and lock screen images in assets/ from the app's own drawings. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { crc32, deflateSync } from 'node:zlib';

import { createLotusDrawing } from '../src/components/artwork/drawings/lotusDrawing';
import { DIYA_SILHOUETTE } from '../src/components/artwork/emblems/diya';
import { launchChromium } from './launchChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
const BACKGROUND_COLOR = '#14100A';
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const MAX_PALETTE_LENGTH = 256;

/** The size in dp that selects the stroke weight. Launchers show an icon far smaller than its pixel size. */
const MARK_DISPLAY_SIZE = 160;

const MARK = createLotusDrawing(undefined, MARK_DISPLAY_SIZE);
const SILHOUETTE = {
  viewBox: '-36 -37.3 72 72',
  paths: [{ d: DIYA_SILHOUETTE, fill: '#FFFFFF', fillRule: 'evenodd' }],
};

/** `scale` is the drawing's share of the image width. Android's safe zone is a circle of 66/108 of that width. */
const ICONS = [
  { fileName: 'icon.png', size: 1024, drawing: MARK, scale: 0.9, backgroundColor: BACKGROUND_COLOR },
  { fileName: 'adaptive-icon.png', size: 432, drawing: MARK, scale: 0.61 },
  { fileName: 'monochrome-icon.png', size: 432, drawing: SILHOUETTE, scale: 0.46 },
  { fileName: 'splash-icon.png', size: 640, drawing: MARK, scale: 0.94 },
  { fileName: 'notification-icon.png', size: 96, drawing: SILHOUETTE, scale: 0.94 },
  { fileName: 'lock-screen-artwork.png', size: 512, drawing: MARK, scale: 0.8, backgroundColor: BACKGROUND_COLOR },
];

const convertToKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

function serializeAttributes(props) {
  return Object.entries(props)
    .map(([name, value]) => `${convertToKebabCase(name)}="${value}"`)
    .join(' ');
}

function serializeGradient([name, { type, stops, ...coordinates }]) {
  const stopElements = stops.map(
    ({ offset, color, opacity = 1 }) => `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  const attributes = `id="${name}" gradientUnits="userSpaceOnUse" ${serializeAttributes(coordinates)}`;
  return `<${type}Gradient ${attributes}>${stopElements.join('')}</${type}Gradient>`;
}

/** Returns SVG markup for a drawing in the format that VectorDrawing renders. */
function serializeDrawing({ viewBox, gradients = {}, paths }) {
  const resolvePaint = (paint = 'none') => (paint in gradients ? `url(#${paint})` : paint);
  const pathElements = paths.map(
    ({ fill, stroke, ...props }) =>
      `<path ${serializeAttributes({ fill: resolvePaint(fill), stroke: resolvePaint(stroke), ...props })}/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" stroke-linecap="round" stroke-linejoin="round">
    ${Object.entries(gradients).map(serializeGradient).join('')}${pathElements.join('')}
  </svg>`;
}

/** Runs in the page. Returns the pixels in row order, each as a 32-bit RGBA integer. */
async function rasterizeSvg({ svg, size, scale, backgroundColor = 'transparent' }) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const context = new OffscreenCanvas(size, size).getContext('2d');
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, size, size);
  const margin = Math.round((size * (1 - scale)) / 2);
  context.drawImage(image, margin, margin, size - 2 * margin, size - 2 * margin);
  const bytes = new DataView(context.getImageData(0, 0, size, size).data.buffer);
  return Uint32Array.from({ length: size * size }, (_, index) => bytes.getUint32(index * 4));
}

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

/** Returns the mean RGBA of `colors`, and the channel with the largest squared error about that mean. */
function createCluster(colors) {
  const sumOverPixels = (getValue) => colors.reduce((sum, { rgba, count }) => sum + getValue(rgba) * count, 0);
  const mean = [0, 1, 2, 3].map((channel) => sumOverPixels((rgba) => rgba[channel]) / sumOverPixels(() => 1));
  const errors = mean.map((value, channel) => sumOverPixels((rgba) => (rgba[channel] - value) ** 2));
  const error = Math.max(...errors);
  return { colors, mean, error, splitChannel: errors.indexOf(error) };
}

/** Reduces `pixels` to a palette by repeatedly splitting the cluster with the largest error at its mean. */
function quantizePixels(pixels) {
  const pixelCounts = new Map();
  for (const pixel of pixels) pixelCounts.set(pixel, (pixelCounts.get(pixel) ?? 0) + 1);
  const distinctColors = [...pixelCounts].map(([pixel, count]) => ({ pixel, count, rgba: encodeUint32(pixel) }));
  const clusters = [createCluster(distinctColors)];
  while (clusters.length < Math.min(MAX_PALETTE_LENGTH, distinctColors.length)) {
    const { colors, mean, splitChannel } = clusters.sort((a, b) => a.error - b.error).pop();
    const isBelowMean = ({ rgba }) => rgba[splitChannel] < mean[splitChannel];
    clusters.push(
      createCluster(colors.filter(isBelowMean)),
      createCluster(colors.filter((color) => !isBelowMean(color))),
    );
  }
  const paletteIndexes = new Map(clusters.flatMap(({ colors }, index) => colors.map(({ pixel }) => [pixel, index])));
  return {
    palette: clusters.map(({ mean }) => mean.map(Math.round)),
    indexes: Uint8Array.from(pixels, (pixel) => paletteIndexes.get(pixel)),
  };
}

function encodeChunk(type, bytes) {
  const body = Buffer.concat([Buffer.from(type), Buffer.from(bytes)]);
  return Buffer.concat([encodeUint32(bytes.length), body, encodeUint32(crc32(body))]);
}

/** Encodes a square indexed-color PNG, about a third of the size of the true-color PNG that Chromium writes. */
function encodePng({ palette, indexes }, size) {
  const [bitDepth, indexedColorType, noFilter] = [8, 3, 0];
  const scanlines = Array.from({ length: size }, (_, row) =>
    Buffer.from([noFilter, ...indexes.subarray(row * size, (row + 1) * size)]),
  );
  const rgbValues = palette.flatMap((rgba) => rgba.slice(0, 3));
  const alphaValues = palette.map((rgba) => rgba[3]);
  // The App Store rejects an icon that declares transparency, even if every pixel is opaque.
  const isOpaque = alphaValues.every((alpha) => alpha === 255);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', [...encodeUint32(size), ...encodeUint32(size), bitDepth, indexedColorType, 0, 0, 0]),
    encodeChunk('PLTE', rgbValues),
    ...(isOpaque ? [] : [encodeChunk('tRNS', alphaValues)]),
    encodeChunk('IDAT', deflateSync(Buffer.concat(scanlines), { level: 9 })),
    encodeChunk('IEND', []),
  ]);
}

async function renderIcon(page, { fileName, drawing, ...layout }) {
  const pixels = await page.evaluate(rasterizeSvg, { svg: serializeDrawing(drawing), ...layout });
  const png = encodePng(quantizePixels(pixels), layout.size);
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), png);
  console.log(`assets/${fileName}: ${layout.size} px, ${Math.round(png.length / 1024)} KB`);
}

async function buildIcons() {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) await renderIcon(page, icon);
  } finally {
    await browser.close();
  }
}

buildIcons();
