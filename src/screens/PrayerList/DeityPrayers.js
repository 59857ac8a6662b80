import { useTranslation } from 'react-i18next';

import { EmblemHeading } from '../../components/EmblemHeading';
import { IconButton } from '../../components/IconButton';
import { renderPrayerRow } from '../../components/PrayerRow';
import { ScreenHeader, SearchButton } from '../../components/ScreenHeader';
import { SectionedList } from '../../components/SectionedList';
import { useLocalize } from '../../hooks/useLocalize';
import { useCategorySections, useSortedPrayers } from '../../hooks/useSortedPrayers';
import { useSettings } from '../../stores/hooks';

export function DeityPrayers({ deity }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const prayers = useSortedPrayers({ deityId: deity.id });
  const isFavourite = useSettings((state) => state.favouriteDeityId === deity.id);
  const updateSettings = useSettings((state) => state.updateSettings);
  const sections = useCategorySections(prayers);
  return (
    <>
      <ScreenHeader hasBackButton>
        <IconButton
          role="switch"
          aria-checked={isFavourite}
          icon={isFavourite ? 'heart' : 'heart-outline'}
          color={isFavourite ? 'primary' : 'onSurface'}
          label={t('settings.favouriteDeity')}
          onPress={() => updateSettings({ favouriteDeityId: isFavourite ? null : deity.id })}
        />
        <SearchButton />
      </ScreenHeader>
      <SectionedList
        sections={sections}
        renderRow={renderPrayerRow}
        ListHeaderComponent={
          <EmblemHeading
            deityId={deity.id}
            title={localize(deity, 'name')}
            details={[t('common.prayerCount', { count: prayers.length })]}
          />
        }
      />
    </>
  );
}
