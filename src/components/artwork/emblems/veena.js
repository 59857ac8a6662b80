import {
  createCapsule,
  createCircle,
  createRectangle,
  createSymmetricPath,
  mirrorPath,
  repeatPath,
  transformPath,
} from '../pathGeometry';

const tiltPath = (path) => transformPath(path, { rotation: 48, x: -2, y: -0.5 });

const RESONATOR = createSymmetricPath('M0 2L3.4 2C4 9 15 11 15 23C15 31.6 8 37 0 37');
const GOURD = createCircle(10.6, -17, 6.6);
const NECK = createSymmetricPath('M0 -29L2.8 -29L3.6 13L0 16');
const SCROLL =
  'M-2.8 -28.6C-3.6 -36 0 -41 5.4 -40.4C11 -39.6 12 -32.6 8 -31.2C5.4 -30.6 4.2 -33.6 6.4 -34.6C5 -37.4 1.8 -35 2.8 -28.6Z';
const PEGS = repeatPath(createRectangle(-6, -0.6, 4, 1.2) + createCircle(-7, 0, 1.7), [
  { y: -29 },
  { y: -24 },
  { y: -19 },
]);
const BRIDGE = createCapsule(0, 26, 12, 3.6);
const FRETS = repeatPath(
  'M-3.4 0L3.4 0',
  [-24, -19, -14, -9.4, -5, -1, 2.6, 6, 9].map((y) => ({ y })),
);
const STRINGS = 'M-1.8 14L-1.8 36M0 14L0 36M1.8 14L1.8 36';
const SOUNDBOARD_INLAY = mirrorPath('M5.6 13.6C9 16 12 18.6 12 23.4C12 28.6 9 32.4 4.6 33.6');

export const VEENA = [
  { style: 'outline', d: tiltPath(RESONATOR + GOURD) },
  { style: 'detail', d: tiltPath(STRINGS + SOUNDBOARD_INLAY + createCircle(10.6, -17, 3.6)) },
  { style: 'solid', d: tiltPath(NECK + SCROLL + PEGS + BRIDGE) },
  { style: 'engraving', d: tiltPath(FRETS) },
];
