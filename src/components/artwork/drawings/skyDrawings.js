import { createCircle, createDots, createRectangle, createSymmetricPath, repeatPath } from '../pathGeometry';
import { createGlowGradient } from './glowDrawing';
import { BIRDS, CARVINGS, FAR_SKYLINE, FLAGS, LAMPS, NEAR_SKYLINE, WINDOWS } from './skylinePaths';

/** Sizes in dp. The skyline's size includes the glow around it. */
export const SKYLINE_SIZE = { width: 150, height: 150 };
export const STAR_FIELD_SIZE = { width: 280, height: 110 };

const FLAG_COLOR = '#E8782A';
const GLOW_RADIUS = 84;

/** Relative to the bottom right corner. At night, the lamps of the ghats take the place of the sun. */
const LIGHT_SOURCES = {
  dawn: { x: -25, y: -42, sunRadius: 15, glowOpacity: 0.62 },
  day: { x: -22, y: -63, sunRadius: 11, glowOpacity: 0.5 },
  dusk: { x: -24, y: -33, sunRadius: 17, glowOpacity: 0.62 },
  night: { x: -52, y: -16, glowOpacity: 0.45 },
};

const SPARKLE = createSymmetricPath('M0 -3Q.3 -.3 3 0Q.3 .3 0 3');
// prettier-ignore
const FAINT_STARS = createDots(0.55, [
  [12, 9], [58, 5], [96, 12], [131, 6], [152, 24], [171, 10], [183, 46], [196, 27], [209, 60], [217, 8], [232, 33],
  [247, 52], [258, 9], [270, 38], [266, 68], [240, 84], [190, 88], [272, 98], [160, 70], [214, 104],
]);
const BRIGHT_STARS = repeatPath(SPARKLE, [
  { x: 251, y: 23 },
  { x: 206, y: 17, scale: 0.7 },
  { x: 262, y: 55, scale: 0.6 },
]);

function createSunPaths({ x, y, sunRadius }, { sunColor, skylineColor }) {
  return [
    { d: createCircle(x, y, sunRadius + 9), fill: sunColor, fillOpacity: 0.09 },
    { d: createCircle(x, y, sunRadius + 4), fill: sunColor, fillOpacity: 0.18 },
    { d: createCircle(x, y, sunRadius), fill: sunColor },
    { d: BIRDS, stroke: skylineColor, strokeWidth: 0.7 },
  ];
}

function createLampPaths({ lampColor }) {
  return [
    { d: WINDOWS + LAMPS, stroke: lampColor, strokeWidth: 2.4, strokeOpacity: 0.16 },
    { d: WINDOWS + LAMPS, fill: lampColor },
  ];
}

export function createSkylineDrawing(period, palette) {
  const { width, height } = SKYLINE_SIZE;
  const { glowColor, skylineColor, accentColor } = palette;
  const lightSource = LIGHT_SOURCES[period];
  const { x, y, glowOpacity } = lightSource;
  const isNight = period === 'night';
  return {
    viewBox: `${-width} ${-height} ${width} ${height}`,
    gradients: { glow: createGlowGradient({ x, y, radius: GLOW_RADIUS, color: glowColor, opacity: glowOpacity }) },
    paths: [
      { d: createRectangle(-width, -height, width, height), fill: 'glow' },
      ...(isNight ? [] : createSunPaths(lightSource, palette)),
      { d: FAR_SKYLINE, fill: skylineColor, fillOpacity: 0.38 },
      { d: FLAGS, fill: FLAG_COLOR },
      { d: NEAR_SKYLINE, fill: skylineColor },
      { d: CARVINGS, stroke: accentColor, strokeWidth: 0.4, strokeOpacity: 0.5 },
      ...(isNight ? createLampPaths(palette) : [{ d: WINDOWS, fill: accentColor, fillOpacity: 0.6 }]),
    ],
  };
}

export function createStarFieldDrawing({ starColor }) {
  return {
    viewBox: `0 0 ${STAR_FIELD_SIZE.width} ${STAR_FIELD_SIZE.height}`,
    paths: [
      { d: FAINT_STARS, fill: starColor, fillOpacity: 0.5 },
      { d: BRIGHT_STARS, fill: starColor, fillOpacity: 0.8 },
    ],
  };
}
