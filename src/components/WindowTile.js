import { StyleSheet, View } from 'react-native';

import { MS_PER_MINUTE } from '../engine/istDate';
import { useAlmanacText } from '../hooks/useAlmanacText';
import { isInForce, WINDOW_TONES } from '../services/panchang';
import { radii, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICONS = { auspicious: 'white-balance-sunny', inauspicious: 'alert-circle-outline' };
const COUNTDOWN_MINUTE_LIMIT = 60;

function describeTiming(t, interval, now) {
  if (isInForce(interval, now)) return t('panchang.now');
  const minuteCount = interval ? Math.ceil((interval.start - now) / MS_PER_MINUTE) : 0;
  return minuteCount > 0 && minuteCount <= COUNTDOWN_MINUTE_LIMIT ? t('panchang.inMinutes', { minuteCount }) : null;
}

/** One auspicious or inauspicious window of `panchang`; `field` is a key of WINDOW_TONES. */
export function WindowTile({ field, panchang, now, onPress }) {
  const { t, formatRange } = useAlmanacText();
  const { colors } = useTheme();
  const interval = panchang[field];
  const tone = WINDOW_TONES[field];
  const containerColor = colors[interval ? `${tone}Container` : 'surfaceVariant'];
  const labelColor = interval ? tone : 'onSurfaceVariant';
  const borderColor = isInForce(interval, now) ? colors[tone] : containerColor;
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.tile, { backgroundColor: containerColor, borderColor }]}>
      <View style={styles.labelRow}>
        <Icon name={ICONS[tone]} size={16} color={labelColor} />
        <AppText variant="label" color={labelColor} style={styles.label}>
          {[t(`panchang.terms.${field}.name`), describeTiming(t, interval, now)].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <AppText color={interval ? 'onSurface' : 'onSurfaceVariant'} style={styles.range}>
        {interval ? formatRange(interval) : t('panchang.noneOnWednesday')}
      </AppText>
    </Container>
  );
}

/** Lays tiles side by side, and wraps them when their text needs the width. */
export const TileRow = ({ style, children }) => <View style={[styles.row, style]}>{children}</View>;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexShrink: 1, minWidth: '44%', padding: 10, borderRadius: radii.md, borderWidth: 1 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  range: { fontSize: 15 },
});
