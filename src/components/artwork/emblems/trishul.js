import { createCapsule, createCircle, createEllipse, createSymmetricPath, mirrorPath } from '../pathGeometry';

const CENTER_BLADE = createSymmetricPath('M0 -40C1.4 -33 5 -28 5 -23.5C5 -19 1.6 -17 1.5 -11L1.5 36L0 40');
const SIDE_BLADES = mirrorPath(
  'M1.4 -6C9 -6 13 -9.4 12.6 -15.4C12.2 -22 13.6 -28.4 21.4 -32C17.4 -27 18 -22 19 -16.6C20.6 -6.6 12 -1.4 1.4 -1.4Z',
);
const COLLARS = createCapsule(0, 1, 9, 3) + createCapsule(0, 31, 6.4, 2.6);
const DRUM = mirrorPath('M1.6 13.6C6 13.4 10 11 13 7.4L13 24.6C10 21 6 18.6 1.6 18.4Z');
const DRUM_HEADS = mirrorPath(createEllipse(13.6, 16, 2.2, 9.4));
const DRUM_LACING = mirrorPath('M2 15L12 12M2 16L12 16M2 17L12 20');
const CORDS = 'M2 18C5 28 13 31 19 28M-2 18C-5 28 -13 31 -19 28';

export const TRISHUL = [
  { style: 'outline', d: DRUM },
  { style: 'detail', d: DRUM_LACING + CORDS + mirrorPath(createCircle(20.2, 27.3, 1.3)) },
  { style: 'solid', d: CENTER_BLADE + DRUM_HEADS },
  { style: 'solid', d: SIDE_BLADES },
  { style: 'inlay', d: COLLARS + createCapsule(0, 16, 6.4, 6) },
  { style: 'engraving', d: 'M0 -31L0 -18' },
];
