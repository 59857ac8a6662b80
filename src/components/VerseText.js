import { scaleTextStyle, typography } from '../theme';
import { AppText } from './AppText';

/** The user's size and the system's multiply; beyond this product a single word is wider than the screen. */
const MAX_COMBINED_SCALE = 2.2;

/** Prayer text at the user's size. Latin letters are wider, so they start from a smaller size than Devanagari. */
export function VerseText({ script, fontScale, ...textProps }) {
  const isHindi = script === 'hindi';
  return (
    <AppText
      variant="verse"
      align="center"
      accessibilityLanguage={isHindi ? 'hi' : 'en'}
      maxFontSizeMultiplier={MAX_COMBINED_SCALE / fontScale}
      style={scaleTextStyle(isHindi ? typography.verse : typography.quote, fontScale)}
      {...textProps}
    />
  );
}
