import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MoonPhase } from '../../components/artwork/MoonPhase';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SkyBand } from '../../components/SkyBand';
import { Touchable } from '../../components/Touchable';
import { getIstDate } from '../../engine/istDate';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { isDeviceInIst } from '../../i18n/dateFormats';
import { getSkyPeriod, SKY_EVENTS } from '../../services/panchang';
import { spacing } from '../../theme';

const ICONS = {
  sunrise: 'weather-sunset-up',
  sunset: 'weather-sunset-down',
  moonrise: 'weather-night',
  moonset: 'moon-waning-crescent',
};

function SkyEvent({ field, panchang, onExplain }) {
  const { t, formatTime, formatOtherDate } = useAlmanacText();
  const instant = panchang[field];
  const otherDate = instant && formatOtherDate(instant, panchang.date);
  return (
    <Touchable onPress={() => onExplain(field)} style={styles.event}>
      <View style={styles.eventLabel}>
        <Icon name={ICONS[field]} size={15} color="primary" />
        <AppText variant="caption" color="onSurfaceVariant">
          {t(`panchang.terms.${field}.name`)}
        </AppText>
      </View>
      <AppText variant="bodyStrong">{instant ? formatTime(instant) : t('panchang.none')}</AppText>
      {otherDate && (
        <AppText variant="small" color="primary">
          {otherDate}
        </AppText>
      )}
    </Touchable>
  );
}

export function SkyCard({ panchang, now, onExplain }) {
  const { t, formatDate, getLunarDateName } = useAlmanacText();
  const renderEvent = (field) => <SkyEvent key={field} field={field} panchang={panchang} onExplain={onExplain} />;
  return (
    <Card>
      <SkyBand
        period={panchang.date === getIstDate(now) ? getSkyPeriod(now, panchang) : 'dawn'}
        leading={<MoonPhase elongationDegrees={panchang.moonPhase.elongationDegrees} size={44} />}
        title={getLunarDateName(panchang.lunarMonth, panchang.tithis[0].number)}
        details={[
          formatDate(panchang.date, 'long'),
          t('panchang.vikramSamvat', { year: panchang.vikramSamvat }),
          !isDeviceInIst() && t('panchang.timesInIst'),
        ]}
      />
      <View style={styles.events}>
        <View style={styles.eventPair}>{SKY_EVENTS.slice(0, 2).map(renderEvent)}</View>
        <View style={styles.eventPair}>{SKY_EVENTS.slice(2).map(renderEvent)}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  events: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.xs, paddingVertical: 6 },
  eventPair: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, flexWrap: 'wrap' },
  event: { flexGrow: 1, minWidth: 76, alignItems: 'center', padding: spacing.xs },
  eventLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
