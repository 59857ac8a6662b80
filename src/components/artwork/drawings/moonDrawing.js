import { createCircle, createEllipse } from '../pathGeometry';

export const MOON_RADIUS = 46;

const DISC = createCircle(0, 0, MOON_RADIUS);

/** Oceanus Procellarum with Imbrium and Nubium; Serenitatis to Fecunditatis; Crisium; Frigoris. */
const MARIA = [
  'M-8 -29C-2 -25 -3 -18 -7 -14C-10 -10 -4 -8 -4 -3C-4 2 -10 2 -9 8C-8 12 -3 14 -5 19C-8 24 -15 22 -17 17C-20 16 -21 22 -26 21C-31 19 -28 13 -31 9C-38 4 -40 -6 -36 -15C-33 -22 -28 -20 -24 -25C-20 -31 -13 -32 -8 -29Z',
  'M8 -26C14 -27 18 -22 17 -16C18 -12 25 -13 27 -7C28 -3 34 -1 34 6C34 12 29 14 27 9C26 5 23 4 22 7C24 12 22 16 18 15C14 13 17 7 14 3C9 1 9 -4 9 -9C4 -10 1 -14 1 -18C1 -23 4 -25 8 -26Z',
  createEllipse(33, -15, 4.5, 6),
  'M-16 -36C-8 -41 4 -40 12 -34C4 -35 -6 -35 -16 -36Z',
].join('');

const MARIA_CENTERS = [
  createEllipse(-14, -21, 7.5, 6),
  createEllipse(-29, -5, 5.5, 10),
  createCircle(9, -18, 5),
  createEllipse(18, -4, 6, 5),
  createCircle(-11, 15, 3.5),
  createCircle(-4, 33, 2.4),
  createCircle(12, 28, 1.8),
].join('');

const SUNLIGHT_STOPS = [
  { offset: 0, color: '#FFFAE6' },
  { offset: 0.7, color: '#FAEABA' },
  { offset: 1, color: '#F0D48C' },
];

/**
 * Returns the outline of the sunlit area: the bright limb from the north pole to the south pole, then back along
 * the terminator, a half ellipse with the semi-minor axis MOON_RADIUS * |cos(elongation)|.
 */
export function createSunlitPath(elongationDegrees) {
  const elongation = (elongationDegrees * Math.PI) / 180;
  const isWaxing = Math.sin(elongation) >= 0;
  const isGibbous = Math.cos(elongation) < 0;
  const terminatorRadius = Math.abs(MOON_RADIUS * Math.cos(elongation)).toFixed(2);
  // A sweep flag of 1 is clockwise: down the right side, or up the left side.
  const limbSweep = Number(isWaxing);
  const terminatorSweep = Number(isWaxing === isGibbous);
  const limb = `A${MOON_RADIUS} ${MOON_RADIUS} 0 0 ${limbSweep} 0 ${MOON_RADIUS}`;
  const terminator = `A${terminatorRadius} ${MOON_RADIUS} 0 0 ${terminatorSweep} 0 ${-MOON_RADIUS}`;
  return `M0 ${-MOON_RADIUS}${limb}${terminator}Z`;
}

export function createMoonDrawing(elongationDegrees, size) {
  return {
    viewBox: '-50 -50 100 100',
    gradients: { sunlight: { type: 'radial', cx: 0, cy: 0, r: MOON_RADIUS, stops: SUNLIGHT_STOPS } },
    paths: [
      // Only the outer half of the stroke shows beside the sunlit area, so a thin crescent keeps its full width.
      { d: DISC, stroke: '#A48B52', strokeWidth: Math.min(140 / size, 8) },
      { d: DISC, fill: '#38312F' },
      { d: createSunlitPath(elongationDegrees), fill: 'sunlight' },
      { d: MARIA, fill: '#7A6640', fillOpacity: 0.17 },
      { d: MARIA_CENTERS, fill: '#7A6640', fillOpacity: 0.1 },
    ],
  };
}
