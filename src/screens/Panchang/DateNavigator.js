import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { addDays } from '../../engine/istDate';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { addMonths, DAYS_PER_WEEK } from '../../services/calendarDates';
import { COMPACT_MAX_FONT_SCALE } from '../../theme';
import { MonthGrid } from './MonthGrid';
import { WeekStrip } from './WeekStrip';

/** The week strip, which opens into the month view, with the controls that page through either. */
export function DateNavigator({ city, ...calendarProps }) {
  const { date, today, range, onSelect } = calendarProps;
  const { t, formatDate } = useAlmanacText();
  const [isMonthShown, setIsMonthShown] = useState(false);
  const unit = isMonthShown ? 'month' : 'week';
  const turnPage = (step) => onSelect(isMonthShown ? addMonths(date, step) : addDays(date, step * DAYS_PER_WEEK));
  return (
    <View>
      <View style={styles.bar}>
        <Touchable
          aria-label={t('panchang.monthView', { month: formatDate(date, 'month') })}
          aria-expanded={isMonthShown}
          onPress={() => setIsMonthShown(!isMonthShown)}
          style={styles.monthButton}
        >
          <AppText variant="bodyStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.month}>
            {formatDate(date, 'month')}
          </AppText>
          <Icon name={isMonthShown ? 'menu-up' : 'menu-down'} color="primary" />
        </Touchable>
        {date !== today && (
          <Chip
            label={t('common.today')}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            onPress={() => onSelect(today)}
          />
        )}
        <IconButton
          icon="chevron-left"
          label={t(`panchang.previous.${unit}`)}
          disabled={date === range.minDate}
          onPress={() => turnPage(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t(`panchang.next.${unit}`)}
          disabled={date === range.maxDate}
          onPress={() => turnPage(1)}
        />
      </View>
      {isMonthShown ? <MonthGrid city={city} {...calendarProps} /> : <WeekStrip {...calendarProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  monthButton: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  month: { flexShrink: 1 },
});
