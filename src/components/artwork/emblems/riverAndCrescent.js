import { createSymmetricPath, transformPath } from '../pathGeometry';

const CRESCENT = createSymmetricPath('M0 -15C8 -15 13.6 -22 12 -31C21 -21 14.6 -6.6 0 -6.6');
const DROP = createSymmetricPath('M0 -36C1.4 -32 4.2 -29 4.2 -25.8C4.2 -23.2 2.2 -21.6 0 -21.6');
const WAVE = createSymmetricPath('M0 -1C4 6.6 14 6.6 18 -1C21 4.6 28 6 34 3C30 11.6 22 11 18 6C13 12 5 12 0 6');

export const RIVER_AND_CRESCENT = [
  { style: 'outline', d: DROP + transformPath(WAVE, { y: 13.4, scale: 0.84 }) },
  { style: 'solid', d: CRESCENT + transformPath(WAVE, { y: -1 }) + transformPath(WAVE, { y: 26.6, scale: 0.56 }) },
];
