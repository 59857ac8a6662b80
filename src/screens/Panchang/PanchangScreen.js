import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { InlineNotice } from '../../components/InlineNotice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollPage } from '../../components/ScrollPage';
import { addDays, isValidDate } from '../../engine/istDate';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { useLivePanchang } from '../../hooks/useClock';
import { useLocalize } from '../../hooks/useLocalize';
import { clampDate, getSelectableRange } from '../../services/calendarDates';
import { getPanchang } from '../../services/panchang';
import { useAdapters } from '../../stores/hooks';
import { CARD_GAP, COMPACT_MAX_FONT_SCALE } from '../../theme';
import { DateNavigator } from './DateNavigator';
import { DayDetails } from './DayDetails';
import { DaySwipe } from './DaySwipe';
import { PreviousDayNotice } from './PreviousDayNotice';

/** A tab, and also a stack screen that a festival opens. Without a `date` parameter the screen follows today. */
export function PanchangScreen({ navigation, route }) {
  const { t } = useAlmanacText();
  const localize = useLocalize();
  const { DatePicker } = useAdapters();
  const { now, city, today, current } = useLivePanchang();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  const range = useMemo(() => getSelectableRange(today.date), [today.date]);
  const date = isValidDate(route.params?.date) ? clampDate(route.params.date, range) : today.date;
  const panchang = useMemo(() => getPanchang(date, city), [date, city]);

  function selectDate(nextDate) {
    setIsPickerOpen(false);
    navigation.setParams({ date: nextDate === today.date ? undefined : clampDate(nextDate, range) });
  }

  return (
    <>
      <ScreenHeader hasBackButton={route.name === 'FestivalPanchang'} title={t('common.tabs.Panchang')}>
        <Chip
          icon="map-marker-outline"
          label={localize(city, 'name')}
          aria-label={t('panchang.changeCity', { city: localize(city, 'name') })}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          onPress={() => navigation.navigate('CityPicker')}
        />
        <IconButton
          icon="calendar-month-outline"
          color="primary"
          label={t('panchang.chooseDate')}
          onPress={() => setIsPickerOpen(true)}
        />
      </ScreenHeader>
      <ScrollPage ref={scrollRef} contentStyle={styles.content}>
        <DateNavigator date={date} today={today.date} range={range} city={city} onSelect={selectDate} />
        {(date === range.minDate || date === range.maxDate) && <InlineNotice message={t('panchang.dateLimit')} />}
        {date === today.date && current !== today && (
          <PreviousDayNotice panchang={current} onShow={() => selectDate(current.date)} />
        )}
        <DaySwipe onSwipe={(dayCount) => selectDate(addDays(date, dayCount))}>
          <DayDetails panchang={panchang} city={city} now={now} />
        </DaySwipe>
      </ScrollPage>
      {isPickerOpen && (
        <DatePicker date={date} {...range} onSelect={selectDate} onDismiss={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: CARD_GAP } });
