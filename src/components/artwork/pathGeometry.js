/**
 * Builders and transforms for SVG path data. Inputs use only the absolute commands M, L, Q, C and Z, so that
 * every pair of numbers is a point. Angles are in degrees, clockwise.
 */

const POINT_PATTERN = /(-?[\d.]+)[ ,](-?[\d.]+)/g;
const SEGMENT_PATTERN = /[MLQC][^MLQCZ]+/g;

/** The circle of radius 1 as four clockwise cubic curves. */
const UNIT_CIRCLE = 'M0 -1C.552 -1 1 -.552 1 0C1 .552 .552 1 0 1C-.552 1 -1 .552 -1 0C-1 -.552 -.552 -1 0 -1Z';

const roundCoordinate = (value) => Math.round(value * 100) / 100;

function mapPoints(path, mapPoint) {
  return path.replace(POINT_PATTERN, (_, x, y) => mapPoint(Number(x), Number(y)).map(roundCoordinate).join(' '));
}

/** Scales `path`, rotates it about the origin, then translates it by (`x`, `y`). */
export function transformPath(path, { x = 0, y = 0, rotation = 0, scale = 1, scaleX = scale, scaleY = scale }) {
  const cosine = Math.cos((rotation * Math.PI) / 180);
  const sine = Math.sin((rotation * Math.PI) / 180);
  return mapPoints(path, (pointX, pointY) => [
    x + pointX * scaleX * cosine - pointY * scaleY * sine,
    y + pointX * scaleX * sine + pointY * scaleY * cosine,
  ]);
}

/** Returns one copy of `path` for each element of `transforms` (see transformPath). */
export function repeatPath(path, transforms) {
  return transforms.map((transform) => transformPath(path, transform)).join('');
}

/** Returns `count` copies of `path`, rotated about the origin by `startAngle`, `startAngle + stepAngle` and so on. */
export function repeatRadially(path, count, { startAngle = 0, stepAngle = 360 / count } = {}) {
  const transforms = Array.from({ length: count }, (_, index) => ({ rotation: startAngle + index * stepAngle }));
  return repeatPath(path, transforms);
}

/** Returns `path` together with its reflection in the y axis. */
export function mirrorPath(path) {
  return path + transformPath(path, { scaleX: -1 });
}

/** Returns one closed outline from its right half, a single subpath that starts and ends on the y axis. */
export function createSymmetricPath(rightHalf) {
  const leftHalf = transformPath(rightHalf, { scaleX: -1 });
  const [, ...segments] = leftHalf.match(SEGMENT_PATTERN);
  const remainingPoints = leftHalf.match(POINT_PATTERN).reverse().slice(1);
  const reversedSegments = segments
    .reverse()
    .map((segment) => segment[0] + remainingPoints.splice(0, segment.match(POINT_PATTERN).length).join(' '));
  return `${rightHalf}${reversedSegments.join('')}Z`;
}

export function createEllipse(x, y, radiusX, radiusY) {
  return transformPath(UNIT_CIRCLE, { x, y, scaleX: radiusX, scaleY: radiusY });
}

export function createCircle(x, y, radius) {
  return createEllipse(x, y, radius, radius);
}

/** Returns a circle of `radius` at each [x, y] of `centers`. */
export function createDots(radius, centers) {
  return centers.map(([x, y]) => createCircle(x, y, radius)).join('');
}

export function createRectangle(x, y, width, height) {
  return transformPath('M0 0L1 0L1 1L0 1Z', { x, y, scaleX: width, scaleY: height });
}

/** Returns a horizontal bar with round ends, centered on (`x`, `y`). */
export function createCapsule(x, y, width, height) {
  const radius = height / 2;
  const straightEnd = width / 2 - radius;
  const controlX = straightEnd + (radius * 4) / 3;
  const rightHalf = `M0 ${-radius}L${straightEnd} ${-radius}C${controlX} ${-radius} ${controlX} ${radius} ${straightEnd} ${radius}L0 ${radius}`;
  return transformPath(createSymmetricPath(rightHalf), { x, y });
}
