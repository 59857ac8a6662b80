import { Text } from 'react-native';

import { MAX_FONT_SCALES, typography, useTheme } from '../theme';

/** `variant` is a key of `typography`, and `color` a key of the theme's colours. */
export function AppText({ variant = 'body', color = 'onSurface', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
