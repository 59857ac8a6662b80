import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '../theme';

/** Decorative: its control carries the label. `color` is a key of the theme's colours, or a colour value. */
export function Icon({ name, size = 24, color = 'onSurface' }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color] ?? color} />;
}
