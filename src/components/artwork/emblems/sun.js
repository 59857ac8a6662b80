import { createCircle, repeatRadially } from '../pathGeometry';

const STRAIGHT_RAYS = repeatRadially('M0 -39L3.6 -21.4L-3.6 -21.4Z', 12);
const WAVY_RAYS = repeatRadially('M-1.4 -21.6C-3 -26 1 -28 0 -34C3.6 -29 .4 -26 1.4 -21.6Z', 12, { startAngle: 15 });
const CORONA_BEADS = repeatRadially(createCircle(0, -15.2, 0.45), 24);

export const SUN = [
  { style: 'outline', d: createCircle(0, 0, 18.4) },
  { style: 'solid', d: STRAIGHT_RAYS + WAVY_RAYS + createCircle(0, 0, 12.2) },
  { style: 'detail', d: CORONA_BEADS },
];
