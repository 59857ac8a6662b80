import { createCircle, createSymmetricPath, mirrorPath, transformPath } from '../pathGeometry';

const PETAL = createSymmetricPath('M0 -42C2.4 -34.6 12 -31 12 -19.6C12 -10 5 -3 0 0');
const CENTER_VEINS = mirrorPath('M1.4 -6Q5 -11 6.4 -18') + 'M0 -7L0 -24';
const RIPPLES = 'M-21 27C-14 23.6 -7 30 0 27C7 24 14 30.4 21 27M-11 33C-7 31 -4 34.6 0 33C4 31.4 7 35 11 33';
const DEWDROPS = mirrorPath(createCircle(12.6, -27, 1.3) + createCircle(29, -14.6, 1.3));

const positionPetals = (path, rotation, scale) =>
  mirrorPath(transformPath(path, { y: 16, rotation, scaleX: scale * 0.82, scaleY: scale }));
const positionCenterPetal = (path) => transformPath(path, { y: 17, scaleY: 1.16 });

export const LOTUS = [
  { style: 'outline', d: positionPetals(PETAL, 84, 0.8) },
  { style: 'outline', d: positionPetals(PETAL, 57, 0.94) },
  { style: 'outline', d: positionPetals(PETAL, 29, 1.02) },
  {
    style: 'detail',
    d: positionPetals('M1 -22Q2 -28 0 -34', 57, 0.94) + positionPetals('M2 -12Q4 -24 0 -35', 29, 1.02),
  },
  { style: 'inlay', d: positionCenterPetal(PETAL) + DEWDROPS },
  { style: 'engraving', d: positionCenterPetal(CENTER_VEINS) },
  { style: 'line', d: RIPPLES },
];
