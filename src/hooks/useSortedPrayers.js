import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORIES } from '../services/prayers/categories';
import { selectSortedPrayers } from '../services/prayers/sortPrayers';
import { useLibrary, useSettings } from '../stores/hooks';

/** Returns the prayers of `groupId`, of `deityId` or of the whole library, in the alphabetical order of the user's script. */
export function useSortedPrayers({ groupId, deityId } = {}) {
  const prayers = useLibrary((state) => state.prayers);
  const script = useSettings((state) => state.script);
  return useMemo(() => selectSortedPrayers(prayers, { groupId, deityId }, script), [prayers, groupId, deityId, script]);
}

/** Returns `prayers` as the sections of a `SectionedList`, one for each category. */
export function useCategorySections(prayers) {
  const { t } = useTranslation();
  return useMemo(
    () =>
      CATEGORIES.map((category) => ({
        title: t(`library.categories.${category}`),
        items: prayers.filter((prayer) => prayer.category === category),
      })),
    [prayers, t],
  );
}
