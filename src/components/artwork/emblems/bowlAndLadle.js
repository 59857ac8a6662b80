import {
  createCapsule,
  createEllipse,
  createRectangle,
  createSymmetricPath,
  mirrorPath,
  repeatPath,
  transformPath,
} from '../pathGeometry';

const positionLadle = (path) => transformPath(path, { x: 17, y: -16, rotation: 32 });

const RICE = createSymmetricPath('M0 -13C11 -13 19 -6 23 3L0 3');
const GRAINS = repeatPath(createEllipse(0, 0, 1.8, 0.75), [
  { x: -1, y: -8.6, rotation: 20 },
  { x: -8, y: -6.6, rotation: -35 },
  { x: -14, y: -2, rotation: -55 },
  { x: -7, y: -1.6, rotation: 25 },
  { x: -1, y: -3.4, rotation: -30 },
  { x: 5.4, y: -7, rotation: 55 },
  { x: 5.4, y: -1.4, rotation: 10 },
  { x: 14, y: -1.6, rotation: 50 },
]);
const LADLE_HANDLE = createRectangle(-1.4, -4, 2.8, 20);
const LADLE_BOWL = createEllipse(0, -10, 6.2, 8.4);
const STEAM = repeatPath('M0 0C-4 -4.4 4 -8 0 -13', [
  { x: -14, y: -15 },
  { x: -6, y: -19, scale: 1.15 },
  { x: 2, y: -18 },
]);
const BOWL = createSymmetricPath('M0 4L28 4C28 17 18 26 8 27.6L0 27.6');
const BOWL_PETALS = mirrorPath('M0 9C0 15 8 15 8 9C8 15 16 15 16 9C16 15 23.6 15 24 9M0 19.6C7 19.6 13 19 19 17.6');
const FOOT = createSymmetricPath('M0 27.6L8 27.6C8.6 30 10.6 31.4 13 32L13 34L0 34');

export const BOWL_AND_LADLE = [
  { style: 'outline', d: RICE + BOWL + positionLadle(LADLE_BOWL) },
  { style: 'line', d: STEAM },
  {
    style: 'solid',
    d: GRAINS + FOOT + createCapsule(0, 4.6, 62, 4.4) + positionLadle(LADLE_HANDLE + createEllipse(0, -9, 3.6, 5.8)),
  },
  { style: 'detail', d: BOWL_PETALS },
];
