import { createCircle, createDots, repeatRadially, transformPath } from '../pathGeometry';

const PETAL =
  'M0 0C-5 -7 -15 -13 -15.4 -22C-15.6 -27 -12 -30.6 -8 -30.6C-6 -34.6 -1 -35 2 -33C7 -35 11 -32 12 -28.6C17 -25 15.4 -18 11 -13C7.6 -9 3 -5 0 0Z';
const PETAL_THROAT = 'M0 -2L-4.4 -14L-1.4 -10.4L0 -18L1.4 -10.4L4.4 -14Z';
const PETAL_VEINS = 'M0 -20L0 -28M-5.4 -16.4L-8.6 -24.6M5.4 -16.4L8.4 -24';
const STAMEN = 'M-1.6 .6C4 -11 12 -20 22.6 -25.6L23.8 -23.4C14 -17.6 7.4 -10 2 2Z';
const ANTHERS = createDots(1.7, [
  [22.6, -30],
  [26.6, -28.4],
  [28.4, -24.4],
  [26.4, -20.4],
  [18.4, -28],
]);

const repeatPetals = (path) => transformPath(repeatRadially(path, 5, { startAngle: 6 }), { scale: 0.98 });

export const HIBISCUS = [
  { style: 'outline', d: repeatPetals(PETAL) },
  { style: 'detail', d: repeatPetals(PETAL_VEINS) },
  { style: 'solid', d: repeatPetals(PETAL_THROAT) },
  { style: 'inlay', d: STAMEN + ANTHERS },
  { style: 'inlay', d: createCircle(0, 0, 3.2) },
];
