import { DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { fontFamilies } from './typography';

/** Maps our tokens onto every Material role that Paper's components read, so that none of its purple shows. */
function createTheme(baseTheme, colors, inverseColors) {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.sans, fontWeight: '400', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      primaryContainer: colors.highlight,
      onPrimaryContainer: colors.onSurface,
      secondary: colors.primary,
      secondaryContainer: colors.highlight,
      onSecondaryContainer: colors.onSurface,
      outlineVariant: colors.outline,
      error: colors.inauspicious,
      inverseSurface: inverseColors.surfaceVariant,
      inverseOnSurface: inverseColors.onSurface,
      inversePrimary: inverseColors.primary,
      elevation: {
        level0: 'transparent',
        ...Object.fromEntries([1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.surface])),
      },
    },
    navigation: {
      ...DefaultTheme,
      dark: baseTheme.dark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outline,
        notification: colors.inauspicious,
      },
    },
  };
}

export const themes = {
  dark: createTheme(MD3DarkTheme, darkColors, lightColors),
  light: createTheme(MD3LightTheme, lightColors, darkColors),
};
