import { useTranslation } from 'react-i18next';

import { renderPrayerRow } from '../../components/PrayerRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SearchPrompt } from '../../components/SearchPrompt';
import { SectionedList } from '../../components/SectionedList';
import { usePrayerSearch } from '../../hooks/usePrayerSearch';

export function SearchScreen() {
  const { t } = useTranslation();
  const { fieldProps, query, sections } = usePrayerSearch();
  return (
    <>
      <ScreenHeader hasBackButton title={t('library.search.open')} />
      <SearchField autoFocus {...fieldProps} />
      {sections.length > 0 ? (
        <SectionedList sections={sections} renderRow={renderPrayerRow} resetKey={query} />
      ) : (
        <SearchPrompt query={query} onSuggestion={fieldProps.onChangeText} />
      )}
    </>
  );
}
