import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SkyBand } from '../../components/SkyBand';
import { TileRow, WindowTile } from '../../components/WindowTile';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { useLivePanchang } from '../../hooks/useClock';
import { useLocalize } from '../../hooks/useLocalize';
import { isDeviceInIst } from '../../i18n/dateFormats';
import { findIntervalInForce, getSkyPeriod } from '../../services/panchang';
import { CARD_GAP, spacing } from '../../theme';

function Cell({ label, value, notes }) {
  return (
    <View style={styles.cell}>
      <AppText variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText variant="heading">{value}</AppText>
      {notes.filter(Boolean).map((note) => (
        <AppText key={note} variant="caption" color="primary">
          {note}
        </AppText>
      ))}
    </View>
  );
}

/** Titled with the day's sunrise tithi; the cells show what is in force now. */
export function PanchangCard() {
  const navigation = useNavigation();
  const localize = useLocalize();
  const text = useAlmanacText();
  const { t, formatDate, formatTime, formatUntil, formatOtherDate } = text;
  const { now, city, today, current } = useLivePanchang();
  const tithi = findIntervalInForce(current.tithis, now);
  const nakshatra = findIntervalInForce(current.nakshatras, now);
  const describeEnd = ({ end }) => [formatUntil(end), formatOtherDate(end, today.date)];
  return (
    <Card
      accessibilityHint={t('home.openPanchang')}
      onPress={() => navigation.navigate('Panchang', { date: undefined })}
    >
      <SkyBand
        period={getSkyPeriod(now, today)}
        overline={`${formatDate(today.date, 'weekdayAndDate')} · ${localize(city, 'name')}`}
        title={text.getLunarDateName(today.lunarMonth, today.tithis[0].number)}
        details={[
          t('panchang.vikramSamvat', { year: today.vikramSamvat }),
          !isDeviceInIst() && t('panchang.timesInIst'),
        ]}
      />
      <View style={styles.cells}>
        <Cell label={t('home.tithiNow')} value={text.getTithiName(tithi.number)} notes={describeEnd(tithi)} />
        <Cell
          label={t('panchang.terms.nakshatra.name')}
          value={text.getElementName('nakshatra', nakshatra.number)}
          notes={describeEnd(nakshatra)}
        />
        <Cell
          label={t('panchang.terms.sunrise.name')}
          value={formatTime(today.sunrise)}
          notes={[t('home.sets', { time: formatTime(today.sunset) })]}
        />
      </View>
      <TileRow style={styles.windows}>
        <WindowTile field="rahuKaal" panchang={today} now={now} />
        <WindowTile field="abhijit" panchang={today} now={now} />
      </TileRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: CARD_GAP,
  },
  cell: { flexGrow: 1, flexShrink: 1 },
  windows: { paddingHorizontal: 10, paddingBottom: 10 },
});
