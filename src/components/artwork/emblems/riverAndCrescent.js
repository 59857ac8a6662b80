import { createSymmetricPath, repeatPath } from '../pathGeometry';

const CRESCENT = createSymmetricPath('M0 -15C7.6 -15 13.4 -20 15 -28C17.6 -17 10 -8.6 0 -8.6');
const DROP = createSymmetricPath('M0 -37C1.4 -33 4.6 -29.4 4.6 -25.8C4.6 -23 2.4 -21.2 0 -21.2');
const WAVE =
  'M-35 3C-28 -5 -21 -5 -14 -1.4C-8 1.6 -5 1.4 0 -1.4C8 -5.6 13 -5 20 -1.4C25 1.2 30 1 35 -3C28 6 22 6.6 15 3C9 0 5 0 0 3C-7 7.4 -13 6.4 -19 3C-25 0 -29 0 -35 3Z';
const RIPPLE = 'M-31 0C-25 -3.4 -21 -2.6 -16 0C-10 3.2 -6 3.4 0 0C6 -3.4 11 -3.2 17 0C22 2.6 26 2.6 31 0';

export const RIVER_AND_CRESCENT = [
  { style: 'outline', d: DROP },
  {
    style: 'solid',
    d: CRESCENT + repeatPath(WAVE, [{ y: 1 }, { y: 14.6, scaleX: 0.9 }, { y: 27.6, scaleX: 0.62, scaleY: 0.8 }]),
  },
  { style: 'detail', d: repeatPath(RIPPLE, [{ y: 8.8 }, { y: 22, scaleX: 0.8, scaleY: 0.9 }]) },
];
