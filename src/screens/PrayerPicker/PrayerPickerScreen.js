import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { PrayerRow } from '../../components/PrayerRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SearchPrompt } from '../../components/SearchPrompt';
import { SectionedList } from '../../components/SectionedList';
import { useMembershipCheckbox } from '../../hooks/useMembershipCheckbox';
import { usePrayerSearch } from '../../hooks/usePrayerSearch';
import { useCategorySections, useSortedPrayers } from '../../hooks/useSortedPrayers';
import { COMPACT_MAX_FONT_SCALE } from '../../theme';

function PrayerChoice({ collectionId, prayer }) {
  return <PrayerRow prayer={prayer} {...useMembershipCheckbox(collectionId, prayer.id)} />;
}

/** Ticks prayers into and out of the collection `route.params.collectionId`. Each tick is saved at once. */
export function PrayerPickerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { fieldProps, query, sections: resultSections } = usePrayerSearch();
  const allSections = useCategorySections(useSortedPrayers());
  const sections = query === '' ? allSections : resultSections;
  return (
    <>
      <ScreenHeader hasBackButton title={t('collections.addPrayers')}>
        <Button
          variant="text"
          label={t('common.done')}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          onPress={navigation.goBack}
        />
      </ScreenHeader>
      <SearchField {...fieldProps} />
      {sections.length > 0 ? (
        <SectionedList
          sections={sections}
          renderRow={(prayer) => <PrayerChoice collectionId={route.params.collectionId} prayer={prayer} />}
          resetKey={query}
        />
      ) : (
        <SearchPrompt query={query} onSuggestion={fieldProps.onChangeText} />
      )}
    </>
  );
}
