import { createSymmetricPath, mirrorPath, repeatRadially, transformPath } from '../pathGeometry';

const FLAME = 'M1 -35C1 -27 9.5 -21.5 9.5 -12C9.5 -5.5 5 -1 0 -1C-5 -1 -9.5 -5.5 -9.5 -12C-9.5 -21 -1.5 -25.5 1 -35Z';
const FLAME_CORE = createSymmetricPath('M0 -17.5C1.2 -14 3.8 -11.6 3.8 -8.4C3.8 -6 2 -4.2 0 -4.2');
const BOWL = createSymmetricPath('M0 2.5C7 7.5 20 7.5 30 2C28 16 16 24 0 24');
const BOWL_RIM = createSymmetricPath('M0 2.5C7 7.5 20 7.5 30 2L29 6.6C19 11.5 7 11 0 7.6');
const FOOT = createSymmetricPath('M0 26L6 26C7 28.5 9.5 30 13 30.6L13 32.4L0 32.4');
const RAYS = transformPath(mirrorPath(repeatRadially('M0 -15.5L0 -21', 4, { startAngle: 32, stepAngle: 22 })), {
  y: -13,
});

/** The diya as one flat shape, for single-color icons. It needs the even-odd fill rule. */
export const DIYA_SILHOUETTE = FLAME + FLAME_CORE + BOWL + FOOT;

export const DIYA = [
  { style: 'outline', d: BOWL },
  { style: 'solid', d: FLAME + BOWL_RIM + FOOT },
  { style: 'cutout', d: FLAME_CORE },
  {
    style: 'detail',
    d:
      RAYS +
      mirrorPath(
        'M0 11C5 14.5 5.6 19.5 0 24M4 16C6 14 9 13 12.5 13C12.5 19 7 23 0 24M12.3 15C15 13.4 19 12.4 22.5 12.4C20 19 10 23.6 0 24',
      ),
  },
];
