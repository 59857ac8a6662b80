// Paper's Babel plugin rewrites imports only; a re-export would bundle the whole library.
import { useTheme } from 'react-native-paper';

export { useTheme };
export { accentColors } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { radii } from './radii';
export { shadows } from './shadows';
export { CARD_GAP, MIN_TARGET_SIZE, spacing } from './spacing';
export { COMPACT_MAX_FONT_SCALE, fontFamilies, MAX_FONT_SCALES, scaleTextStyle, typography } from './typography';
