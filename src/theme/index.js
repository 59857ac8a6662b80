export { useTheme } from 'react-native-paper';

export { accentColors } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { radii } from './radii';
export { shadows } from './shadows';
export { CARD_GAP, MIN_TARGET_SIZE, spacing } from './spacing';
export { COMPACT_MAX_FONT_SCALE, fontFamilies, scaleTextStyle, typography } from './typography';
