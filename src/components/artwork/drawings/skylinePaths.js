/**
 * The ghats of Varanasi, in dp. The origin is the bottom right corner of the scene, so coordinates are negative.
 * Shapes that overlap within one path all run clockwise, because opposite windings would cancel.
 */
import {
  createCapsule,
  createCircle,
  createRectangle,
  createSymmetricPath,
  mirrorPath,
  repeatPath,
  transformPath,
} from '../pathGeometry';

export const GROUND_HEIGHT = 5;

/** A nagara tower with its finial, amalaka and half-spires; 50 tall, with its base on the origin. */
const SHIKHARA = [
  createSymmetricPath('M0 -50L.5 -47.6C1.7 -47.2 1.7 -45.6 .7 -45L1.6 -42L0 -42'),
  createCapsule(0, -43.4, 7, 2.2),
  createSymmetricPath(
    'M0 -42L2.7 -42C5.2 -37.5 6.9 -32 7.7 -26L8.4 -28.4L9 -25.6C10.2 -23 11 -19.6 11.3 -16.4L12 -18.6L12.5 -16C13.4 -14 13.8 -11.6 13.9 -9.4L15.2 -8.4L15.2 -7.6L13.6 -7.6L13.6 0L0 0',
  ),
].join('');

const SHIKHARA_CARVING = mirrorPath(
  'M1.1 -41C2 -37.6 2.6 -34 3 -30.4M0 -33C2.8 -29 4.4 -20 4.6 -9.4M7.7 -26C6.4 -22 6.4 -20 6.4 -19M7.4 -21.6C8.4 -18 8.8 -13 8.8 -9.4M0 -8.4L13.4 -8.4M0 -37L1.9 -37M0 -26L2.6 -26M0 -22L3.4 -22M0 -18L4 -18M0 -14L4.3 -14',
);

/** A domed pavilion on three pillars; 16 tall, with its base on the origin. */
const CHHATRI = [
  createSymmetricPath('M0 -16L.5 -13.4C3 -12.6 4.4 -11 4.2 -8.4L6.4 -6.8L6.4 -6.2L0 -6.2'),
  repeatPath(createRectangle(-0.5, -6.4, 1, 6.6), [{ x: -3.7 }, { x: 0 }, { x: 3.7 }]),
].join('');

/** The stepped roof of a temple hall; 20 tall, with its base on the origin. */
const MANDAPA = createSymmetricPath(
  'M0 -20L.6 -17.4L2.2 -16.6L1.8 -15.6L4.2 -14L3.6 -13.2L6.4 -11.6L5.8 -10.8L8.6 -9.2L8 -8.4L10.6 -7L10.6 -6.4L9 -6.4L9 0L0 0',
);

const PARASOL = createSymmetricPath('M0 -8.4C2.4 -8.2 4.2 -7.2 5.2 -5.8L.3 -5.8L.3 1L0 1');
const ARCH = createSymmetricPath('M0 -4.6C.6 -3.9 1.3 -3.6 1.3 -2.6L1.3 0L0 0');
const FLAG = 'M0 -10C2.6 -10.2 4 -7.8 8.4 -8C5.4 -6 3 -6.6 0 -5Z';
const FLAGPOLE = createRectangle(-0.25, -10.6, 0.5, 13);
const BIRD = mirrorPath('M0 0Q1.2 -1.8 3.2 -1.2');

const TOWERS = [
  { x: -47, y: -18, scale: 1.02 },
  { x: -85, y: -14, scale: 0.6 },
  { x: -7, y: -18, scale: 0.56 },
];
const FLAG_POSITIONS = [
  { x: -47, y: -69 },
  { x: -85, y: -44, scale: 0.66 },
];

const GHAT_STEPS =
  'M-132 0L-132 -6.6L-127 -6.6L-127 -8.4L-123 -8.4L-123 -10.2L-119 -10.2L-119 -12L-110 -12L-110 -14.4L-76 -14.4L-76 -18.4L0 -18.4L0 0Z';

export const NEAR_SKYLINE = [
  GHAT_STEPS,
  repeatPath(SHIKHARA, TOWERS),
  transformPath(MANDAPA, { x: -67, y: -18, scale: 0.9 }),
  repeatPath(CHHATRI, [
    { x: -102, y: -14.4, scale: 0.9 },
    { x: -24, y: -18.4, scale: 0.85 },
  ]),
  repeatPath(PARASOL, [
    { x: -115, y: -12, rotation: -9, scale: 0.9 },
    { x: -125, y: -8.4, rotation: -14, scale: 0.8 },
  ]),
  repeatPath(FLAGPOLE, FLAG_POSITIONS),
].join('');

export const FAR_SKYLINE = [
  createRectangle(-112, -19, 112, 16),
  repeatPath(SHIKHARA, [
    { x: -109, y: -12, scale: 0.42 },
    { x: -95, y: -16, scale: 0.44 },
    { x: -71, y: -18, scale: 0.66 },
  ]),
].join('');

export const CARVINGS = [
  repeatPath(SHIKHARA_CARVING, TOWERS),
  'M-124 -6.6L-78 -6.6M-120 -8.4L-78 -8.4M-116 -10.2L-78 -10.2M-108 -12L-78 -12',
  'M-52 -16L-42 -16M-53.5 -13.8L-40.5 -13.8M-55 -11.6L-39 -11.6M-56.5 -9.4L-37.5 -9.4M-58 -7.2L-36 -7.2',
  'M-75 -16.4L-56 -16.4M-38 -16.4L0 -16.4',
].join('');

export const WINDOWS = repeatPath(ARCH, [
  { x: -47, y: -18.4, scale: 1.5 },
  { x: -85, y: -14.4, scale: 0.85 },
  { x: -67, y: -18.6, scale: 0.9 },
  ...[-71, -65, -29, -23, -17, -11, -5].map((x) => ({ x, y: -9 })),
]);

export const FLAGS = repeatPath(FLAG, FLAG_POSITIONS);

export const BIRDS = repeatPath(BIRD, [
  { x: -72, y: -62, rotation: -10 },
  { x: -81, y: -66, rotation: 8, scale: 0.75 },
  { x: -66, y: -70, scale: 0.6 },
]);

export const LAMPS = repeatPath(createCircle(0, 0, 0.6), [
  ...[-124, -116, -108, -100, -92, -84].map((x) => ({ x, y: -7.2 })),
  ...[-112, -104, -96, -88, -80].map((x) => ({ x, y: -10.8 })),
  ...[-57, -37].map((x) => ({ x, y: -7.8 })),
  ...[-54, -40].map((x) => ({ x, y: -12.2 })),
]);
