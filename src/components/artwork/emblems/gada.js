import {
  createCapsule,
  createCircle,
  createDots,
  createEllipse,
  createSymmetricPath,
  transformPath,
} from '../pathGeometry';

const tiltPath = (path) => transformPath(path, { rotation: 32, y: 1, scaleX: 1.06, scaleY: 0.97 });

const HEAD = createSymmetricPath('M0 -30C10 -30 17.5 -23 17.5 -14.5C17.5 -6 10 1 0 1');
const CENTER_RIB = createEllipse(0, -14.5, 4.4, 15.5);
const RIBS = createEllipse(0, -14.5, 11.4, 15.5);
const FINIAL = createSymmetricPath('M0 -42C.8 -39 3.2 -37.4 3.2 -35C3.2 -34 2.6 -33 2 -32L0 -32');
const HANDLE = createSymmetricPath('M0 3L3.6 3C2 10 1.8 22 2.6 33L0 33');
const COLLARS = [
  createCapsule(0, -30.6, 12, 3.6),
  createCapsule(0, 1.6, 13, 3.6),
  createCapsule(0, 5, 8.6, 3),
  createCapsule(0, 20, 7.4, 2.8),
  createCapsule(0, 31, 8.4, 2.8),
  createCircle(0, 36, 3.9),
].join('');
const BELT = createCapsule(0, -14.5, 38.4, 5);
const BELT_STUDS = createDots(
  0.95,
  [-15, -10, -5, 0, 5, 10, 15].map((x) => [x, -14.5]),
);

export const GADA = [
  { style: 'outline', d: tiltPath(HEAD + RIBS) },
  { style: 'solid', d: tiltPath(CENTER_RIB + FINIAL + HANDLE) },
  { style: 'inlay', d: tiltPath(COLLARS + BELT) },
  { style: 'cutout', d: tiltPath(BELT_STUDS) },
];
