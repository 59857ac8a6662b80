import { createCapsule, createDots, createSymmetricPath, mirrorPath } from '../pathGeometry';

const COCONUT = createSymmetricPath('M0 -38C1.4 -31 11.4 -30 11.4 -19C11.4 -12 6 -6 0 -6');
const COCONUT_FIBERS = mirrorPath('M0 -34C3.4 -28 5.6 -22 4.6 -12') + 'M0 -34L0 -10';
const LEAVES = mirrorPath('M2 -4C6 -15 15 -21 26 -23C23 -13 16 -5.6 2 -4Z');
const LOWER_LEAVES = mirrorPath('M6 -4C15 -13 26 -11 32 -3C24 -1 16 -1.6 6 -4Z');
const LEAF_VEINS = mirrorPath('M8 -7.6C12 -12.6 16.6 -16.6 21.4 -19.4M14 -5.4C19 -6.6 23 -6.2 27 -4.8');
const POT = createSymmetricPath('M0 -2L9 -2C7.6 1 7.6 3 9 5C16 7.6 20 12 20 18C20 26 13 32 7 33L0 33');
const POT_BAND = 'M-19.6 15C-8 18.4 8 18.4 19.6 15L19.6 20.4C8 24 -8 24 -19.6 20.4Z';
const BAND_BEADS = mirrorPath(
  createDots(1, [
    [3, 20.3],
    [9, 19.9],
    [15, 18.9],
  ]),
);
const NECKLACE = 'M-9 5C-4 7 4 7 9 5M-12 7C-6 12.6 6 12.6 12 7M-13 27C-6 29 6 29 13 27';

export const KALASH = [
  { style: 'outline', d: COCONUT + POT },
  { style: 'detail', d: COCONUT_FIBERS + NECKLACE },
  { style: 'inlay', d: LOWER_LEAVES },
  { style: 'inlay', d: LEAVES + createCapsule(0, 34.4, 20, 3.6) },
  { style: 'engraving', d: LEAF_VEINS },
  { style: 'inlay', d: POT_BAND + createCapsule(0, -3, 26, 4.4) },
  { style: 'cutout', d: BAND_BEADS },
];
