import { createDots, createSymmetricPath, mirrorPath, repeatPath } from '../pathGeometry';

const LEAF = createSymmetricPath('M0 -13C1.4 -10.6 3.4 -8.6 3.4 -6C3.4 -3.4 1.6 -1.4 0 0');
const SIDE_LEAVES = [
  { x: 0.6, y: -22, rotation: 54, scale: 0.78 },
  { x: 0.6, y: -11.6, rotation: 44, scale: 0.95 },
  { x: 15, y: -10, rotation: 24, scale: 1.1 },
  { x: 15, y: -9, rotation: 88, scale: 1.05 },
  { x: 7, y: -3, rotation: 96, scale: 0.66 },
];
const STEMS = 'M0 4L0 -26' + mirrorPath('M0 3C3 -3 10 -5 15 -10');
const FLOWER_SPIKE = createDots(1.3, [
  [0, -37.6],
  [-1.7, -34.6],
  [1.7, -34.6],
  [-2, -31.4],
  [2, -31.4],
  [0, -28.6],
]);
const PLANTER = createSymmetricPath('M0 8L14 8L11 19L13 30L0 30');
const CORNICE = createSymmetricPath('M0 4L12 4C15 4 17 2.6 18.6 .6L17 9L0 9');
const PLINTH = createSymmetricPath('M0 29L15 29L15 31.6L18 32L18 35L0 35');
const NICHE = createSymmetricPath('M0 13C2 15.6 5.6 16.4 5.6 20.6L5.6 26.4L0 26.4');
const NICHE_FLAME = createSymmetricPath('M0 17.6C.8 19.6 2.2 20.8 2.2 22.4C2.2 23.8 1.2 24.6 0 24.6');

export const TULSI_PLANTER = [
  { style: 'line', d: STEMS },
  { style: 'outline', d: PLANTER },
  { style: 'solid', d: mirrorPath(repeatPath(LEAF, SIDE_LEAVES)) + FLOWER_SPIKE + CORNICE + PLINTH + NICHE_FLAME },
  { style: 'engraving', d: mirrorPath(repeatPath('M0 -2.6L0 -9', SIDE_LEAVES)) + 'M-13 6.6L13 6.6M-14 32L14 32' },
  { style: 'detail', d: NICHE },
];
