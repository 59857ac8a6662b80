import { TextInput } from 'react-native';

import { createThemedStyles, MIN_TARGET_SIZE, typography, useTheme } from '../theme';

export function AppTextInput({ style, ...inputProps }) {
  const { colors, dark } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.onSurfaceVariant}
      selectionColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={1.5}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: MIN_TARGET_SIZE,
    // A line height would shift the text off centre on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
