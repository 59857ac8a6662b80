import { createCapsule, createDots, createSymmetricPath, mirrorPath, repeatPath, transformPath } from '../pathGeometry';

const positionFeather = (path) => transformPath(path, { x: 3, y: -12, rotation: 16 });
const positionFlute = (path) => transformPath(path, { y: 14, rotation: -14 });

const VANE = createSymmetricPath('M0 -22C4 -17 12 -12 12 -2C12 6 5 11 0 15');
const BARBS = mirrorPath(
  [
    'M0 21C9 17 17 9 18.6 0M0 18C8 13 17.6 3 16.4 -8M10 4C15 -2 15.6 -9 12.6 -15',
    'M11 -7C11.6 -12 10.6 -16.4 8.4 -20M6 -15C6 -18.4 5.4 -21 4.2 -23.6M0 24C7 21.6 14 16.6 17.6 9.6',
  ].join(''),
);
const EYE = createSymmetricPath('M0 -14C3 -10.6 7.6 -7.4 7.6 -1.6C7.6 3.4 4 6.8 0 6.8');
const PUPIL = createSymmetricPath('M0 -5.6C2.6 -7 4.4 -4 4.2 -1.4C4 1.6 2.2 3.4 0 3.4');
const QUILL = 'M0 15C0 27 0 36 -2.6 47';
const FLUTE = createCapsule(0, 0, 76, 6.6);
const FLUTE_HOLES = createDots(
  1.3,
  [-25, -3, 3, 9, 15, 21].map((x) => [x, 0]),
);
const FLUTE_BANDS = 'M-33 -3L-33 3M-31 -3L-31 3M-18 -3L-18 3M-16 -3L-16 3M28 -3L28 3M30 -3L30 3';
const TASSEL_CORDS = 'M28.6 10L24.6 20M28.6 10L30 16';
const TASSELS = repeatPath(createSymmetricPath('M0 0C1 1.6 2 2.8 2 4C2 5.2 1 6 0 6'), [
  { x: 24.8, y: 19.4, rotation: 16 },
  { x: 29.9, y: 15, rotation: -8 },
]);

export const FLUTE_AND_FEATHER = [
  { style: 'detail', d: positionFeather(BARBS) + TASSEL_CORDS },
  { style: 'outline', d: positionFeather(VANE) },
  { style: 'line', d: positionFeather(QUILL) },
  { style: 'inlay', d: positionFeather(EYE) + positionFlute(FLUTE) + TASSELS },
  { style: 'cutout', d: positionFeather(PUPIL) + positionFlute(FLUTE_HOLES) },
  { style: 'engraving', d: positionFlute(FLUTE_BANDS) },
];
