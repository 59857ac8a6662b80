import { createSymmetricPath, mirrorPath, transformPath } from '../pathGeometry';

const aimPath = (path) => transformPath(path, { rotation: 45 });

const BOW = createSymmetricPath(
  'M0 -15C5 -15 7 -19.6 14 -19C25 -18 26 -4 32 -2.4C35 -1.8 37 -4 36.4 -7.4C40.6 -3 37 2.2 31.4 1C22 -1 21.6 -12.6 13.4 -13.4C8 -14 6 -10.6 0 -10.6',
);
const STRING = 'M-31 0L0 18L31 0';
const ARROWHEAD = createSymmetricPath('M0 -40C1.4 -35 3.6 -31 6.6 -26.4C4 -26.6 2.4 -27.4 1.1 -28.6L1.1 34L0 34');
const FLETCHING = mirrorPath('M0 21L5.4 26L5.4 37L0 32Z');
const FLETCHING_BARBS = mirrorPath('M0 24.7L5.4 29.7M0 28.4L5.4 33.4');
const BOW_BANDS = mirrorPath('M5 -16.4L6.4 -12M7 -17.6L8.2 -12.6M22.6 -14.6L19.4 -11M24 -12.8L20.8 -9.6');

export const BOW_AND_ARROW = [
  { style: 'outline', d: aimPath(FLETCHING) },
  { style: 'line', d: aimPath(STRING) },
  { style: 'detail', d: aimPath(FLETCHING_BARBS) },
  { style: 'solid', d: aimPath(BOW + ARROWHEAD) },
  { style: 'engraving', d: aimPath(BOW_BANDS) },
];
