import { createCircle, createSymmetricPath, repeatPath, transformPath } from '../pathGeometry';

const tiltPath = (path) => transformPath(path, { rotation: -22 });

const FRONT_RING = createSymmetricPath('M0 7C16 7 29 4 29 0L38 0C38 7 21 12.6 0 12.6');
// The back half extends under the front half, so that no seam shows where they meet.
const BACK_RING = transformPath(FRONT_RING, { y: 0.4, rotation: 180 });
const RING_DIVISION = 'M-33.6 0C-33.6 5.4 -18.6 9.8 0 9.8C18.6 9.8 33.6 5.4 33.6 0';
const CLOUD_BANDS =
  'M-14 -14C-6 -11 6 -11 14 -14M-18 -8.4C-8 -4.6 8 -4.6 18 -8.4M-19.8 -2.4C-9 1.8 9 1.8 19.8 -2.4M-12 15.6C-5 17 5 17 12 15.6';
const STARS = repeatPath(createSymmetricPath('M0 -5Q.6 -.6 5 0Q.6 .6 0 5'), [
  { x: -19, y: -26 },
  { x: 21, y: 25, scale: 0.85 },
  { x: 9, y: -31, scale: 0.5 },
  { x: -5, y: 32, scale: 0.5 },
]);

export const RINGED_PLANET = [
  { style: 'solid', d: tiltPath(BACK_RING) + STARS },
  { style: 'engraving', d: tiltPath(transformPath(RING_DIVISION, { rotation: 180 })) },
  { style: 'outline', d: createCircle(0, 0, 20) },
  { style: 'detail', d: tiltPath(CLOUD_BANDS) },
  { style: 'solid', d: tiltPath(FRONT_RING) },
  { style: 'engraving', d: tiltPath(RING_DIVISION) },
];
