import { createRectangle } from '../pathGeometry';

const STOP_OFFSETS = [0, 0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875, 1];

/** Returns a radial gradient with a raised-cosine falloff, which leaves no visible edge at `radius`. */
export function createGlowGradient({ x, y, radius, color, opacity }) {
  const stops = STOP_OFFSETS.map((offset) => ({
    offset,
    color,
    opacity: (opacity * (1 + Math.cos(offset * Math.PI))) / 2,
  }));
  return { type: 'radial', cx: x, cy: y, r: radius, stops };
}

export function createGlowDrawing(color, opacity) {
  return {
    viewBox: '0 0 100 100',
    preserveAspectRatio: 'none',
    gradients: { glow: createGlowGradient({ x: 50, y: 50, radius: 50, color, opacity }) },
    paths: [{ d: createRectangle(0, 0, 100, 100), fill: 'glow' }],
  };
}
