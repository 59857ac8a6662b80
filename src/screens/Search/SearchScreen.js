import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { DeityEmblem } from '../../components/artwork/DeityEmblem';
import { Chevron, ListRow } from '../../components/ListRow';
import { PrayerRow } from '../../components/PrayerRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SearchPrompt } from '../../components/SearchPrompt';
import { SectionedList } from '../../components/SectionedList';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { useToday } from '../../hooks/useClock';
import { useLocalize } from '../../hooks/useLocalize';
import { usePrayerSearch } from '../../hooks/usePrayerSearch';
import { searchFestivals } from '../../services/festivals/festivalSearch';

function FestivalResult({ festival }) {
  const { formatDate } = useAlmanacText();
  const localize = useLocalize();
  const navigation = useNavigation();
  const { festivalId, date, deityId } = festival;
  return (
    <ListRow
      leading={<DeityEmblem deityId={deityId} size={46} />}
      title={localize(festival, 'name')}
      titleVariant="heading"
      subtitle={formatDate(date, 'full')}
      trailing={<Chevron />}
      onPress={() => navigation.navigate('FestivalDetail', { festivalId, date })}
    />
  );
}

const renderResult = (result) =>
  result.festivalId ? <FestivalResult festival={result} /> : <PrayerRow prayer={result} />;

/** Festivals follow the prayers, or lead when `route.params.isFestivalSearch` is set. */
export function SearchScreen({ route }) {
  const { t } = useAlmanacText();
  const today = useToday();
  const { fieldProps, query, sections: prayerSections } = usePrayerSearch();
  const isFestivalSearch = Boolean(route.params?.isFestivalSearch);

  const sections = useMemo(() => {
    const festivals = query === '' ? [] : searchFestivals(query, today);
    if (festivals.length === 0) return prayerSections;
    const festivalSection = { title: t('common.tabs.Festivals'), items: festivals };
    return isFestivalSearch ? [festivalSection, ...prayerSections] : [...prayerSections, festivalSection];
  }, [prayerSections, query, today, isFestivalSearch, t]);

  return (
    <>
      <ScreenHeader hasBackButton title={t('library.search.open')} />
      <SearchField autoFocus {...fieldProps} />
      {sections.length > 0 ? (
        <SectionedList sections={sections} renderRow={renderResult} resetKey={query} />
      ) : (
        <SearchPrompt query={query} onSuggestion={fieldProps.onChangeText} />
      )}
    </>
  );
}
