import { createCircle, repeatRadially } from '../pathGeometry';

const ORBIT_RADIUS = 29;
const PLANETS = repeatRadially(createCircle(0, -ORBIT_RADIUS, 6.8), 8);
const PLANET_CORES = repeatRadially(createCircle(0, -ORBIT_RADIUS, 3.7), 8);
const SUN_RAYS = repeatRadially('M0 -18.4L1.9 -11.6L-1.9 -11.6Z', 16);
const OUTER_BEADS = repeatRadially(createCircle(0, -35, 0.6), 8, { startAngle: 22.5 });

export const NINE_ORBS = [
  { style: 'detail', d: createCircle(0, 0, ORBIT_RADIUS) + OUTER_BEADS },
  { style: 'outline', d: PLANETS },
  { style: 'solid', d: PLANET_CORES + SUN_RAYS + createCircle(0, 0, 10) },
  { style: 'engraving', d: createCircle(0, 0, 7.2) },
];
