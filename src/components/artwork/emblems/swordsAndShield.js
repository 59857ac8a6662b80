import { createCircle, createSymmetricPath, mirrorPath, repeatRadially, transformPath } from '../pathGeometry';

const crossPath = (path) => mirrorPath(transformPath(path, { rotation: 42, y: 1 }));

const BLADE = 'M-2.6 22L-2.6 -18C-2.6 -28 -1.6 -35 1.6 -42C4.6 -35 4.2 -26 3.2 -18L2.6 22Z';
const GRIP = createSymmetricPath('M0 25L1.5 25C2.6 28 2.6 31 1.5 34L4.4 35C3.4 36.8 1.6 37 1 37.2L0 40');
const GUARD = createSymmetricPath('M0 22.6L5.4 22.6C9.6 20 9.6 27.6 5.4 25L0 25.6');
const SHIELD_PETALS = repeatRadially(createSymmetricPath('M0 -14.6C4.6 -11 3.6 -7 0 -4'), 8);
const SHIELD_STUDS = repeatRadially(createCircle(0, -17, 0.5), 24);
const centerPath = (path) => transformPath(path, { y: 1 });

export const SWORDS_AND_SHIELD = [
  { style: 'solid', d: crossPath(BLADE + GRIP + GUARD) },
  { style: 'engraving', d: crossPath('M.2 -20C.2 -26 .6 -31 1.2 -34') },
  { style: 'outline', d: createCircle(0, 1, 19.6) },
  { style: 'solid', d: centerPath(SHIELD_PETALS + createCircle(0, 0, 2.6)) },
  { style: 'detail', d: centerPath(SHIELD_STUDS) },
];
