import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';

/** Returns a hook that gives the style sheet `defineStyles(colors)` for the current theme. */
export function createThemedStyles(defineStyles) {
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
