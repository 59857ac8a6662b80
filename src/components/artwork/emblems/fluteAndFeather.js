import { createCapsule, createDots, createSymmetricPath, mirrorPath, repeatPath, transformPath } from '../pathGeometry';

const positionFeather = (path) => transformPath(path, { x: 2, y: -14, rotation: 14 });
const positionFlute = (path) => transformPath(path, { y: 15, rotation: -14 });

const VANE = createSymmetricPath('M0 -22C4 -17 12 -12 12 -2C12 6 5 11 0 15');
const BARB = 'M0 0C8 -3.6 13.6 -10 14.4 -19C11.6 -11 7 -6 0 -2.6Z';
const BARBS = mirrorPath(
  repeatPath(BARB, [
    { y: 24, rotation: 14, scale: 0.85 },
    { y: 20, rotation: 7, scale: 1.1 },
    { y: 16, scale: 1.26 },
    { x: 3, y: 10, rotation: -7, scale: 1.16 },
    { x: 5, y: 3, rotation: -15, scale: 1 },
    { x: 5, y: -3, rotation: -23, scale: 0.85 },
    { x: 3, y: -9, rotation: -30, scale: 0.66 },
  ]),
);
const EYE = createSymmetricPath('M0 -14C3 -10.6 7.6 -7.4 7.6 -1.6C7.6 3.4 4 6.8 0 6.8');
const PUPIL = createSymmetricPath('M0 -5.6C2.6 -7 4.4 -4 4.2 -1.4C4 1.6 2.2 3.4 0 3.4');
const QUILL = 'M0 15C0 27 0 36 -2.6 47';
const FLUTE = createCapsule(1.5, 0, 73, 6.6);
const FLUTE_HOLES = createDots(
  1.3,
  [-23.5, -3, 3, 9, 15, 21].map((x) => [x, 0]),
);
const FLUTE_BANDS = 'M-31 -3L-31 3M-29 -3L-29 3M-18 -3L-18 3M-16 -3L-16 3M28 -3L28 3M30 -3L30 3';
const TASSEL_CORDS = 'M28.6 10L24.8 20M28.6 10L30 16';
const TASSELS = repeatPath(createSymmetricPath('M0 0C1 1.6 2 2.8 2 4C2 5.2 1 6 0 6'), [
  { x: 24.8, y: 19.4, rotation: 16 },
  { x: 29.9, y: 15, rotation: -8 },
]);

export const FLUTE_AND_FEATHER = [
  { style: 'solid', d: positionFeather(BARBS) },
  { style: 'outline', d: positionFeather(VANE) },
  { style: 'line', d: positionFeather(QUILL) + TASSEL_CORDS },
  { style: 'inlay', d: positionFeather(EYE) + positionFlute(FLUTE) + TASSELS },
  { style: 'cutout', d: positionFeather(PUPIL) + positionFlute(FLUTE_HOLES) },
  { style: 'engraving', d: positionFlute(FLUTE_BANDS) },
];
