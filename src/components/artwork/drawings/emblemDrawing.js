import { getDeityColor } from '../deityColors';
import { getEmblemLayers } from '../emblems';
import { darkenColor, mixColors } from '../mixColors';
import { createCircle } from '../pathGeometry';

const GOLD = { highlight: '#FFF0BE', base: '#EBC66C', shadow: '#C8963A' };
const DISC = createCircle(0, 0, 48.6);

/** Below this size in dp, hairlines blur into noise and are omitted. */
const MIN_DETAIL_SIZE = 64;

function createGradients(color) {
  const goldStops = [
    { offset: 0, color: GOLD.highlight },
    { offset: 0.5, color: GOLD.base },
    { offset: 1, color: GOLD.shadow },
  ];
  const tintStops = [
    { offset: 0, color: mixColors(color, GOLD.base, 0.36) },
    { offset: 1, color: mixColors(color, GOLD.shadow, 0.1) },
  ];
  const enamelStops = [
    { offset: 0, color },
    { offset: 0.5, color: darkenColor(color, 0.22) },
    { offset: 1, color: darkenColor(color, 0.62) },
  ];
  return {
    gold: { type: 'linear', x1: -20, y1: -42, x2: 20, y2: 46, stops: goldStops },
    tint: { type: 'linear', x1: -14, y1: -30, x2: 14, y2: 30, stops: tintStops },
    enamel: { type: 'radial', cx: 0, cy: -12, r: 62, stops: enamelStops },
  };
}

/** Returns the Path props of each layer style. Strokes are relatively heavier at a small `size`, to stay legible. */
function createLayerStyles(color, size) {
  const strokeWidth = Math.min(1.05 + 42 / size, 2.6);
  const darkColor = darkenColor(color, 0.3);
  return {
    outline: { fill: 'tint', stroke: 'gold', strokeWidth },
    line: { stroke: 'gold', strokeWidth },
    solid: { fill: 'gold' },
    inlay: { fill: 'gold', stroke: darkColor, strokeWidth: strokeWidth * 0.55 },
    cutout: { fill: darkColor },
    engraving: { stroke: darkColor, strokeWidth: strokeWidth * 0.5 },
    detail: { stroke: 'gold', strokeWidth: strokeWidth * 0.45 },
  };
}

/** Returns the medallion for `deityId`, of radius 50 about the origin, with the level of detail for `size` dp. */
export function createEmblemDrawing(deityId, size) {
  const color = getDeityColor(deityId);
  const layerStyles = createLayerStyles(color, size);
  const emblemPaths = getEmblemLayers(deityId)
    .filter(({ style }) => style !== 'detail' || size >= MIN_DETAIL_SIZE)
    .map(({ style, d }) => ({ d, ...layerStyles[style] }));
  const disc = { d: DISC, fill: 'enamel', stroke: 'gold', strokeWidth: layerStyles.line.strokeWidth * 0.85 };
  return { viewBox: '-50 -50 100 100', gradients: createGradients(color), paths: [disc, ...emblemPaths] };
}
