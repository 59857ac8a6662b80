import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '../i18n/quantities';
import { useLibrary } from '../stores/hooks';

/** Returns the collection's prayers that the library still has, and a line such as "4 prayers · 12 min". */
export function useCollectionSummary({ prayerIds }) {
  const { t } = useTranslation();
  const prayersById = useLibrary((state) => state.prayersById);
  return useMemo(() => {
    const prayers = prayerIds.map((prayerId) => prayersById.get(prayerId)).filter(Boolean);
    const durationSec = prayers.reduce((sum, prayer) => sum + prayer.durationSec, 0);
    const parts = [t('common.prayerCount', { count: prayerIds.length }), formatDuration(t, durationSec)];
    return {
      prayers,
      hasAudio: prayers.some(({ audioPath }) => audioPath),
      description: parts.filter(Boolean).join(' · '),
    };
  }, [prayerIds, prayersById, t]);
}
