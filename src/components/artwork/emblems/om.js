import { createCircle, transformPath } from '../pathGeometry';

const UPPER_CURVE =
  'M-26 -14C-20 -22 -7 -23 -3 -15C0 -9 -4 -3 -10 -1L-17 1L-20 -4.5C-13 -4.5 -8.5 -8 -9.5 -12.5C-11 -17.5 -18 -15 -22.5 -9.5Z';
const LOWER_CURVE =
  'M-12 -4C-3 -4 3 4 3 12C3 21 -4 27 -12 27C-24 27 -31 15 -33 1C-28 13 -22 21 -13 21C-7 21 -3.5 17 -3.5 11.5C-3.5 5 -9 0 -17 1Z';
const TAIL =
  'M-7 -2.5C0 1 4 1 8 -3.5C11 -7 14 -9 19 -9C27 -9 32 -1 32 7C32 16 27 22 20 22C14 22 10 17 9 11C12 15 15 16.5 19 16.5C24 16.5 26.5 12 26.5 7C26.5 1 23 -3.5 19 -3.5C15 -3.5 13 0 10 3C6 7 0 6 -3 3Z';
const CRESCENT = 'M-1 -27C4 -18 17 -18 23 -27C22 -11 2 -11 -1 -27Z';
const BINDU = createCircle(11, -28.4, 3.5);

export const OM = [
  { style: 'solid', d: transformPath(UPPER_CURVE + LOWER_CURVE + TAIL + CRESCENT + BINDU, { y: 1, scale: 0.96 }) },
];
