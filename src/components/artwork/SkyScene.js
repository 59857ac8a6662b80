import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { createSkylineDrawing, createStarFieldDrawing, SKYLINE_SIZE, STAR_FIELD_SIZE } from './drawings/skyDrawings';
import { GROUND_HEIGHT } from './drawings/skylinePaths';
import { getSkyPalette } from './skyPalettes';
import { VectorDrawing } from './VectorDrawing';

/**
 * Fills its parent with the sky of `period` ('dawn', 'day', 'dusk' or 'night'). The temple skyline has a fixed
 * size, 132 by 80 dp in the bottom right corner. Text over the scene takes its colors from getSkyPalette.
 */
export const SkyScene = memo(function SkyScene({ period, isDark }) {
  const palette = getSkyPalette(period, isDark);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scene]}>
      <LinearGradient colors={palette.gradientColors} style={StyleSheet.absoluteFill} />
      {period === 'night' && <VectorDrawing drawing={createStarFieldDrawing(palette)} style={styles.starField} />}
      <VectorDrawing drawing={createSkylineDrawing(period, palette)} style={styles.skyline} />
      <View style={[styles.ground, { backgroundColor: palette.skylineColor }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { overflow: 'hidden', pointerEvents: 'none' },
  starField: { position: 'absolute', top: 0, right: 0, ...STAR_FIELD_SIZE },
  skyline: { position: 'absolute', right: 0, bottom: 0, ...SKYLINE_SIZE },
  ground: { position: 'absolute', left: 0, right: 0, bottom: 0, height: GROUND_HEIGHT },
});
