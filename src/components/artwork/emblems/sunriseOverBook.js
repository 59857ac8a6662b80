import { createCircle, createSymmetricPath, mirrorPath, repeatRadially, transformPath } from '../pathGeometry';

const positionSun = (path) => transformPath(path, { y: -4 });

const LONG_RAYS = repeatRadially('M0 -32L2.2 -16L-2.2 -16Z', 7, { startAngle: -78, stepAngle: 26 });
const SHORT_RAYS = repeatRadially('M0 -17L0 -25', 6, { startAngle: -65, stepAngle: 26 });
const PAGES = mirrorPath('M0 6C7 0 17 -.6 26 2L29 21.6C19 19 8 20 0 26Z');
const COVER = createSymmetricPath('M0 28.6C8 22.6 20 21.6 31 24.4L30 27.4C20 25.4 10 26.4 3.6 31L0 31.4');
const VERSES = mirrorPath(
  'M4.6 9C10 5.8 16 5.2 22.4 6.4M4.6 13.6C10 10.4 17 9.8 23 11M4.6 18.2C10 15 17 14.4 23.8 15.6',
);

export const SUNRISE_OVER_BOOK = [
  { style: 'solid', d: positionSun(LONG_RAYS + createCircle(0, 0, 12.8)) + COVER },
  { style: 'outline', d: PAGES },
  { style: 'detail', d: positionSun(SHORT_RAYS) + VERSES },
];
