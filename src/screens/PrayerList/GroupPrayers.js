import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/ChipGroup';
import { renderPrayerRow } from '../../components/PrayerRow';
import { ScreenHeader, SearchButton } from '../../components/ScreenHeader';
import { SectionedList } from '../../components/SectionedList';
import { useLocalize } from '../../hooks/useLocalize';
import { useSortedPrayers } from '../../hooks/useSortedPrayers';
import { useLibrary, useSettings } from '../../stores/hooks';

export function GroupPrayers({ groupId }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const prayers = useSortedPrayers({ groupId });
  const deitiesById = useLibrary((state) => state.deitiesById);
  const favouriteId = useSettings((state) => state.favouriteDeityId);
  const [filterId, setFilterId] = useState(null);

  const chipOptions = useMemo(() => {
    const listedIds = new Set(prayers.map(({ deityId }) => deityId));
    const deityOptions = [...new Set([favouriteId, ...deitiesById.keys()])]
      .filter((deityId) => listedIds.has(deityId) && deitiesById.has(deityId))
      .map((deityId) => ({ value: deityId, label: localize(deitiesById.get(deityId), 'name') }));
    return [{ value: null, label: t('common.all') }, ...deityOptions];
  }, [prayers, deitiesById, favouriteId, localize, t]);

  const sections = useMemo(() => {
    const getDeityName = (deityId) => localize(deitiesById.get(deityId), 'name');
    const listPrayersOf = (deityId) => prayers.filter((prayer) => prayer.deityId === deityId);
    if (filterId) return [{ title: getDeityName(filterId), items: listPrayersOf(filterId) }];
    const favourites = listPrayersOf(favouriteId);
    return [
      { title: t('library.favourite', { deity: getDeityName(favouriteId) }), items: favourites },
      {
        title: favourites.length > 0 ? t('library.otherDeities') : t('common.prayerCount', { count: prayers.length }),
        items: prayers.filter(({ deityId }) => deityId !== favouriteId),
      },
    ];
  }, [prayers, deitiesById, favouriteId, filterId, localize, t]);

  return (
    <>
      <ScreenHeader hasBackButton title={t(`library.groups.${groupId}`)}>
        <SearchButton />
      </ScreenHeader>
      <ChipGroup
        isScrollable
        label={t('library.byDeity')}
        options={chipOptions}
        value={filterId}
        onChange={setFilterId}
      />
      <SectionedList sections={sections} renderRow={renderPrayerRow} resetKey={filterId} />
    </>
  );
}
