import {
  createCapsule,
  createCircle,
  createDots,
  createSymmetricPath,
  mirrorPath,
  transformPath,
} from '../pathGeometry';

const centerPath = (path) => transformPath(path, { x: -2.6 });

const HANDLE = createSymmetricPath(
  'M0 -34C11 -34 17.6 -27 17 -18C16.6 -13 14 -9 12.4 -6L10 -6C12 -10 13.6 -14 13.6 -18.6C13.6 -26 8 -30 0 -30',
);
const POT = createSymmetricPath('M0 -5L10 -5C8.6 -2 8.6 0 10 2C18 4.6 22 10 22 16C22 24 15 29.6 8 30.6L0 30.6');
const SPOUT = 'M19 9C26 9 25 -1 31 -5L37 -5.6C30 -1 34 16 21 19Z';
const FOOT = createSymmetricPath('M0 30.6L8 30.6C8.6 32.6 10.6 33.6 12.6 34L12.6 36L0 36');
const BEAD_CENTERS = [
  [2.4, 17.8],
  [7.1, 17],
  [11.5, 15.2],
  [15.2, 12.4],
];
const RUDRAKSHA_BEADS = mirrorPath(createDots(2.1, BEAD_CENTERS));
const BANDS = 'M-10 2C-4 4 4 4 10 2M-14 5C-6 8.4 6 8.4 14 5M-18 23C-8 26.4 8 26.4 18 23';

export const KAMANDALU = [
  { style: 'solid', d: centerPath(HANDLE + SPOUT + FOOT + createCircle(0, -35.4, 2.4)) },
  { style: 'outline', d: centerPath(POT) },
  { style: 'solid', d: centerPath(RUDRAKSHA_BEADS + createCapsule(0, -5.6, 29, 3.8)) },
  { style: 'detail', d: centerPath(BANDS) },
];
