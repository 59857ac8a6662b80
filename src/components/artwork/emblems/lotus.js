import { createSymmetricPath, mirrorPath, transformPath } from '../pathGeometry';

const PETAL = createSymmetricPath('M0 -42C3 -35 11 -30 11 -19C11 -10 5 -3 0 0');
const PETAL_VEIN = 'M0 -9L0 -31';
const PETAL_CORE = createSymmetricPath('M0 -32C2 -27.6 6 -24 6 -18C6 -13 3 -9 0 -6');

const positionPetals = (path, rotation, scale) =>
  mirrorPath(transformPath(path, { y: 16, rotation, scaleX: scale * 0.86, scaleY: scale }));

const RIPPLES = 'M-21 27C-14 23.6 -7 30 0 27C7 24 14 30.4 21 27M-11 33C-7 31 -4 34.6 0 33C4 31.4 7 35 11 33';

export const LOTUS = [
  { style: 'outline', d: positionPetals(PETAL, 84, 0.8) },
  { style: 'outline', d: positionPetals(PETAL, 57, 0.96) },
  { style: 'outline', d: positionPetals(PETAL, 29, 1.02) },
  { style: 'detail', d: positionPetals('M0 -24L0 -34', 57, 0.96) + positionPetals(PETAL_VEIN, 31, 1.08) },
  { style: 'outline', d: transformPath(PETAL, { y: 16, scaleY: 1.12 }) },
  { style: 'solid', d: transformPath(PETAL_CORE, { y: 16, scaleY: 1.12 }) },
  { style: 'line', d: RIPPLES },
];
