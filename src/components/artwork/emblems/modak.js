import { createDots, createSymmetricPath, mirrorPath } from '../pathGeometry';

const SWEET = createSymmetricPath('M0 -35C2 -22 23.5 -14 23.5 4C23.5 13 18 19 11 20L0 20');
const CENTER_PLEAT = createSymmetricPath('M0 -33C1 -20 6.5 -10 6.5 5C6.5 11 5 17 3.4 20L0 20');
const PLEATS = mirrorPath('M0 -33C2 -20 16 -12 16 4.5C16 12 12.5 17.5 8 20');
const PLATE = createSymmetricPath('M0 22L29 22C26 27.5 18 29.4 10 29.6L12 33L0 33');
const PLEAT_VEINS = mirrorPath('M7.6 -10C12.4 -1 12.4 8 9 14.6M16.6 -6C21 1 20.6 8 17.4 13');
const PLATE_BEADS = createDots(
  0.9,
  [-15, -10, -5, 0, 5, 10, 15].map((x) => [x, 25.4]),
);

export const MODAK = [
  { style: 'outline', d: SWEET },
  { style: 'line', d: PLEATS },
  { style: 'solid', d: CENTER_PLEAT + PLATE },
  { style: 'cutout', d: PLATE_BEADS },
  { style: 'detail', d: PLEAT_VEINS },
];
