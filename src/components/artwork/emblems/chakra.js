import { createCircle, createSymmetricPath, repeatRadially } from '../pathGeometry';

const FLAME = createSymmetricPath('M0 -38.4C1 -34.6 4.6 -33.6 4.6 -30C4.6 -28.6 4 -27.4 3.2 -26.6L0 -26.6');
const FLAMES = repeatRadially(FLAME, 12);
const SPARKS = repeatRadially('M0 -33.4L1.7 -26.6L-1.7 -26.6Z', 12, { startAngle: 15 });
const FLAME_CORES = repeatRadially(
  createSymmetricPath('M0 -33C.6 -31.6 1.5 -31 1.5 -30C1.5 -29.2 .8 -28.6 0 -28.6'),
  12,
);
const SPOKES = repeatRadially(createSymmetricPath('M0 -20.4C.8 -18 2.6 -16.4 2.6 -14.2C2.6 -12 1 -9 .7 -6L0 -6'), 12);
const RIM_BEADS = repeatRadially(createCircle(0, -23.7, 0.8), 24);

export const CHAKRA = [
  { style: 'solid', d: FLAMES + SPARKS },
  { style: 'outline', d: createCircle(0, 0, 26.8) },
  { style: 'cutout', d: createCircle(0, 0, 20.6) + FLAME_CORES },
  { style: 'line', d: createCircle(0, 0, 20.6) },
  { style: 'solid', d: SPOKES },
  { style: 'inlay', d: createCircle(0, 0, 6.8) + createCircle(0, 0, 3) },
  { style: 'detail', d: RIM_BEADS },
];
