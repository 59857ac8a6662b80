import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import { InlineNotice } from '../../components/InlineNotice';
import { ScreenHeader, SearchButton } from '../../components/ScreenHeader';
import { SectionedList } from '../../components/SectionedList';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { useToday } from '../../hooks/useClock';
import { buildFestivalCalendar, findNextFestival } from '../../services/festivals/festivalCalendar';
import { useHolidays } from '../../stores/hooks';
import { spacing } from '../../theme';
import { FestivalHero } from './FestivalHero';
import { FestivalRow } from './FestivalRow';

const FILTERS = ['festival', 'ekadashi', 'all'];

export function FestivalsScreen() {
  const { t, formatDate } = useAlmanacText();
  const today = useToday();
  const holidays = useHolidays((state) => state.holidays);
  const loadHolidays = useHolidays((state) => state.load);
  const [filter, setFilter] = useState('festival');
  const nextFestival = findNextFestival(today);

  useEffect(() => {
    loadHolidays(today);
  }, [loadHolidays, today]);

  const sections = useMemo(
    () =>
      buildFestivalCalendar(today, holidays, filter).map(({ month, entries }) => ({
        title: formatDate(`${month}-01`, 'month'),
        items: entries,
      })),
    [today, holidays, filter, formatDate],
  );

  const header = (
    <View style={styles.header}>
      {nextFestival ? (
        <FestivalHero festival={nextFestival} today={today} />
      ) : (
        <InlineNotice message={t('festivals.updateNeeded')} />
      )}
      <ChipGroup
        label={t('festivals.filter')}
        options={FILTERS.map((value) => ({ value, label: t(`festivals.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </View>
  );

  return (
    <>
      <ScreenHeader title={t('common.tabs.Festivals')}>
        <SearchButton params={{ isFestivalSearch: true }} />
      </ScreenHeader>
      <SectionedList
        sections={sections}
        renderRow={(entry) => <FestivalRow entry={entry} today={today} />}
        ListHeaderComponent={header}
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, marginBottom: -spacing.sm } });
