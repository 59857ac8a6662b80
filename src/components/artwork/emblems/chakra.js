import { createCircle, createSymmetricPath, repeatRadially } from '../pathGeometry';

const FLAMES = repeatRadially('M-4.6 -26.4C-4.6 -32 -1 -35.6 5 -37.4C2.6 -33.6 3 -30 5 -26.4Z', 16);
const SPOKES = repeatRadially(createSymmetricPath('M0 -20.4C.8 -18 2.6 -16.4 2.6 -14.2C2.6 -12 1 -9 .7 -6L0 -6'), 12);
const RIM_BEADS = repeatRadially(createCircle(0, -23.7, 0.8), 24);

export const CHAKRA = [
  { style: 'outline', d: createCircle(0, 0, 26.8) },
  { style: 'cutout', d: createCircle(0, 0, 20.6) },
  { style: 'line', d: createCircle(0, 0, 20.6) },
  { style: 'solid', d: FLAMES + SPOKES },
  { style: 'inlay', d: createCircle(0, 0, 6.8) + createCircle(0, 0, 3) },
  { style: 'detail', d: RIM_BEADS },
];
