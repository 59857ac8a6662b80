import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoonPhase } from '../../components/artwork/MoonPhase';
import { Card } from '../../components/Card';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { getMonthStart } from '../../services/calendarDates';
import { AMAVASYA, getMonthGrid, PURNIMA } from '../../services/panchang';
import { spacing } from '../../theme';
import { CellText, DayCell, FestivalMark } from './DayCell';
import { Legend, LegendItem } from './Legend';

const MOON_ELONGATIONS = { [PURNIMA]: 180, [AMAVASYA]: 0 };

const TithiMoon = ({ tithi }) => <MoonPhase elongationDegrees={MOON_ELONGATIONS[tithi]} size={15} />;

function TithiCell({ day, ...calendarProps }) {
  const { t, getElementName } = useAlmanacText();
  const tithis = [day.tithi, day.skippedTithi].filter(Boolean);
  const moonTithi = tithis.find((tithi) => tithi in MOON_ELONGATIONS);
  const shortName = t(day.tithi <= PURNIMA ? 'panchang.shuklaShort' : 'panchang.krishnaShort', {
    number: day.tithi > PURNIMA ? day.tithi - PURNIMA : day.tithi,
  });
  const renderTithi = (color) => (
    <View style={styles.tithi}>
      {moonTithi !== day.tithi && (
        <CellText variant="small" color={color} maxFontSizeMultiplier={1}>
          {shortName}
        </CellText>
      )}
      {moonTithi && <TithiMoon tithi={moonTithi} />}
    </View>
  );
  return (
    <DayCell
      cellDate={day.date}
      description={tithis.map((tithi) => getElementName('tithi', tithi)).join(', ')}
      renderBelow={renderTithi}
      {...calendarProps}
    />
  );
}

export function MonthGrid({ city, ...calendarProps }) {
  const { t, formatDate, getTithiName } = useAlmanacText();
  const monthStart = getMonthStart(calendarProps.date);
  const weeks = useMemo(() => getMonthGrid(monthStart, city), [monthStart, city]);
  return (
    <Card role="radiogroup" style={styles.card}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(({ date }) => (
          <CellText key={date} variant="small" color="onSurfaceVariant" align="center" style={styles.column}>
            {formatDate(date, 'weekday')}
          </CellText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0].date} style={styles.week}>
          {week.map((day) => (
            <View key={day.date} style={styles.column}>
              {getMonthStart(day.date) === monthStart && <TithiCell day={day} {...calendarProps} />}
            </View>
          ))}
        </View>
      ))}
      <Legend>
        {[PURNIMA, AMAVASYA].map((tithi) => (
          <LegendItem key={tithi} label={getTithiName(tithi)}>
            <TithiMoon tithi={tithi} />
          </LegendItem>
        ))}
        {['festival', 'ekadashi'].map((kind) => (
          <LegendItem key={kind} label={t(`festivals.kinds.${kind}`)}>
            <FestivalMark kind={kind} />
          </LegendItem>
        ))}
        <LegendItem label={t('panchang.pakshaLegend')} />
      </Legend>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: 10, gap: 2 },
  week: { flexDirection: 'row' },
  column: { flex: 1, flexDirection: 'row' },
  tithi: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 1 },
});
