import { View } from 'react-native';

import { createThemedStyles } from '../theme';

/** A thin decorative bar, filled to `fraction` (0 to 1). */
export function ProgressLine({ fraction, style }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${Math.min(1, fraction) * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 3, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.outline },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
