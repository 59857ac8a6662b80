import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { ELEMENTS, findIntervalInForce, isWithinDay } from '../../services/panchang';
import { spacing } from '../../theme';
import { NowBadge } from './NowBadge';

/** Every tithi, nakshatra, yoga or karana of the day with its end. The first is the one at sunrise. */
export function ElementRow({ element, panchang, now, onExplain }) {
  const { t, formatUntil, getElementName } = useAlmanacText();
  const { field, cycleLength } = ELEMENTS[element];
  const intervals = panchang[field];
  const currentInterval = isWithinDay(panchang, now) && findIntervalInForce(intervals, now);
  const describeNext = (number) => t('panchang.then', { name: getElementName(element, number) });
  return (
    <Touchable accessibilityHint={t('panchang.explainHint')} onPress={() => onExplain(element)} style={styles.row}>
      <View style={styles.label}>
        <AppText variant="caption" color="onSurfaceVariant">
          {t(`panchang.terms.${element}.name`)}
        </AppText>
        <Icon name="information-outline" size={13} color="onSurfaceVariant" />
      </View>
      {intervals.map((interval, index) => {
        const color = index === 0 || interval === currentInterval ? 'onSurface' : 'onSurfaceVariant';
        return (
          <View key={interval.number} style={styles.line}>
            <AppText variant={index === 0 ? 'heading' : 'caption'} color={color} style={styles.name}>
              {index === 0 ? getElementName(element, interval.number) : describeNext(interval.number)}
            </AppText>
            {interval === currentInterval && <NowBadge />}
            <AppText variant="caption" color={index === 0 ? 'primary' : color} align="right" style={styles.end}>
              {formatUntil(interval.end, panchang.date)}
            </AppText>
          </View>
        );
      })}
      {intervals.length === 1 && (
        <AppText variant="caption" color="onSurfaceVariant">
          {describeNext((intervals[0].number % cycleLength) + 1)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 10 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  end: { flexGrow: 1, flexShrink: 1 },
});
