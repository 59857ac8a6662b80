import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { createGlowDrawing } from './drawings/glowDrawing';
import { VectorDrawing } from './VectorDrawing';

/** Fills its parent with an elliptical glow: `opacity` at the center, transparent at the edges. */
export const Glow = memo(function Glow({ color, opacity = 1 }) {
  return <VectorDrawing drawing={createGlowDrawing(color, opacity)} style={StyleSheet.absoluteFill} />;
});
