import {
  createCircle,
  createEllipse,
  createSymmetricPath,
  mirrorPath,
  repeatRadially,
  transformPath,
} from '../pathGeometry';

const createPair = (path) => mirrorPath(transformPath(path, { x: 14.4, rotation: 4 }));

const SOLE =
  'M-2 -31C6 -31 12 -23 12 -13C12 -4 6.6 1 6.6 8C6.6 13 9 16 9 21.6C9 27.6 5 31 0 31C-5 31 -8.6 27.6 -8.6 21.6C-8.6 16 -5.6 12.6 -5.6 7C-5.6 0 -11 -6 -11 -17C-11 -25 -8 -31 -2 -31Z';
const SOLE_BORDER = transformPath(SOLE, { scaleX: 0.72, scaleY: 0.9 });
const TOE_KNOB = createCircle(-1, -18, 4.6);
const HEEL_FLOWER = transformPath(repeatRadially(createEllipse(0, -2.7, 1.1, 1.7), 6), { x: 0.2, y: 21 });
const ARCH_ORNAMENT = transformPath(createSymmetricPath('M0 -6Q.6 -1.4 3 0Q.6 1.4 0 8'), { x: 0.5, y: -3.6 });

export const PADUKAS = [
  { style: 'outline', d: createPair(SOLE) },
  { style: 'detail', d: createPair(SOLE_BORDER) },
  { style: 'solid', d: createPair(TOE_KNOB + HEEL_FLOWER + ARCH_ORNAMENT) },
  { style: 'engraving', d: createPair(createCircle(-1, -18, 2.5)) },
];
