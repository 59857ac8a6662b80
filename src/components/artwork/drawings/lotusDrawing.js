import { getDeityColor } from '../deityColors';
import { darkenColor } from '../mixColors';
import { createCircle, createSymmetricPath, repeatRadially } from '../pathGeometry';
import { createEmblemDrawing } from './emblemDrawing';

const RADIUS = 70;
const PETAL_COUNT = 16;
const HALF_STEP = { startAngle: 180 / PETAL_COUNT };

const FRONT_PETAL = createSymmetricPath('M0 -69C2 -64.5 10.6 -62.5 10.6 -54.4C10.6 -52 10.1 -49.5 9.2 -46.5L0 -46');
const FRONT_PETAL_INSET = 'M-7 -50C-9.4 -59.4 -2.4 -60.6 0 -64.6C2.4 -60.6 9.4 -59.4 7 -50';
const FRONT_PETAL_BUD = createSymmetricPath('M0 -59.4C1 -57.4 2.1 -56.4 2.1 -55.2C2.1 -54 1.1 -53.2 0 -53.2');
const BACK_PETAL = createSymmetricPath('M0 -68C1.6 -64.6 7.5 -63 8 -55L0 -50');

const FRONT_PETALS = repeatRadially(FRONT_PETAL, PETAL_COUNT);
const FRONT_PETAL_INSETS = repeatRadially(FRONT_PETAL_INSET, PETAL_COUNT);
const FRONT_PETAL_BUDS = repeatRadially(FRONT_PETAL_BUD, PETAL_COUNT);
const BACK_PETALS = repeatRadially(BACK_PETAL, PETAL_COUNT, HALF_STEP);
const BACK_PETAL_VEINS = repeatRadially('M0 -64.4L0 -55', PETAL_COUNT, HALF_STEP);
const COLLAR = createCircle(0, 0, 50.8);
const BEADS = repeatRadially(createCircle(0, -45.2, 0.5), PETAL_COUNT * 5);

const PETAL_EDGE_COLOR = '#D9B257';
const PETAL_SHADOW_COLOR = '#6E4A12';

function createRingGradient(innerColor, outerColor) {
  const stops = [
    { offset: 0.72, color: innerColor },
    { offset: 0.96, color: outerColor },
  ];
  return { type: 'radial', cx: 0, cy: 0, r: RADIUS, stops };
}

/** Returns the emblem of `deityId` in a ring of petals. The petals are opaque, so any background suits them. */
export function createLotusDrawing(deityId, size) {
  const color = getDeityColor(deityId);
  const shadowColor = darkenColor(color, 0.6);
  const emblem = createEmblemDrawing(deityId, (size * 50) / RADIUS);
  const strokeWidth = 0.5 + 36 / size;
  return {
    viewBox: `${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`,
    gradients: {
      ...emblem.gradients,
      frontPetal: createRingGradient(shadowColor, color),
      backPetal: createRingGradient(PETAL_SHADOW_COLOR, PETAL_EDGE_COLOR),
    },
    paths: [
      { d: BACK_PETALS, fill: 'backPetal' },
      { d: BACK_PETAL_VEINS, stroke: PETAL_SHADOW_COLOR, strokeWidth: strokeWidth * 0.6 },
      { d: FRONT_PETALS, fill: 'frontPetal', stroke: PETAL_EDGE_COLOR, strokeWidth },
      { d: FRONT_PETAL_INSETS, stroke: PETAL_EDGE_COLOR, strokeWidth: strokeWidth * 0.5, strokeOpacity: 0.6 },
      { d: FRONT_PETAL_BUDS, fill: PETAL_EDGE_COLOR, fillOpacity: 0.85 },
      { d: COLLAR, fill: shadowColor, stroke: PETAL_EDGE_COLOR, strokeWidth: strokeWidth * 0.7 },
      ...emblem.paths,
      { d: BEADS, fill: 'gold', fillOpacity: 0.8 },
    ],
  };
}
