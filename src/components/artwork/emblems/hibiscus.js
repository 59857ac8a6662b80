import { createCircle, createDots, repeatRadially, transformPath } from '../pathGeometry';

const PETAL =
  'M0 0C-3 -7 -13.6 -15 -14.4 -23C-14.8 -28 -11.6 -31 -8 -31C-6 -35 -1 -35.4 2 -33.4C7 -35.4 11 -32.4 12 -29C16.6 -25.4 13.6 -19.4 9.4 -14.4C6 -10 2 -5 0 0Z';
const PETAL_THROAT = 'M0 -2L-4.4 -14L-1.4 -10.4L0 -18L1.4 -10.4L4.4 -14Z';
const PETAL_VEINS = 'M0 -20L0 -28M-5.4 -16.4L-8.6 -24.6M5.4 -16.4L8.4 -24';
const STAMEN = 'M-1.6 .6C3 -10 11 -20 22 -26L23.6 -23.4C13.6 -17.6 7 -9 2 2Z';
const ANTHERS = createDots(1.8, [
  [21.6, -29.4],
  [25.6, -28.4],
  [27.2, -24.6],
  [25, -21],
  [17.8, -27.6],
]);

const repeatPetals = (path) => transformPath(repeatRadially(path, 5, { startAngle: 2 }), { scale: 0.98 });

export const HIBISCUS = [
  { style: 'outline', d: repeatPetals(PETAL) },
  { style: 'detail', d: repeatPetals(PETAL_VEINS) },
  { style: 'solid', d: repeatPetals(PETAL_THROAT) },
  { style: 'inlay', d: STAMEN + ANTHERS },
  { style: 'inlay', d: createCircle(0, 0, 3.2) },
];
