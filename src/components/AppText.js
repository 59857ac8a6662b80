import { Text } from 'react-native';

import { typography, useTheme } from '../theme';

/** `variant` is a key of `typography`, and `color` a key of the theme's colours. */
export function AppText({ variant = 'body', color = 'onSurface', align, style, ...textProps }) {
  const { colors } = useTheme();
  return <Text style={[typography[variant], { color: colors[color], textAlign: align }, style]} {...textProps} />;
}
