import { useTranslation } from 'react-i18next';

import { formatDuration } from '../i18n/quantities';
import { getPrayerTitle } from '../services/prayers/scripts';
import { useLibrary, useSettings } from '../stores/hooks';
import { useLocalize } from './useLocalize';

/** Returns the texts that identify a prayer summary in the user's script and language. */
export function usePrayerLabels(prayer) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const script = useSettings((state) => state.script);
  const language = useSettings((state) => state.language);
  const deity = useLibrary((state) => state.deitiesById.get(prayer.deityId));

  const deityName = localize(deity, 'name');
  const duration = formatDuration(t, prayer.durationSec);
  const romanTitle = script === 'hindi' && language === 'en' ? prayer.titleRoman : null;
  const details = [deityName, duration].filter(Boolean).join(' · ');
  return {
    title: getPrayerTitle(prayer, script),
    subtitle: [romanTitle, details].filter(Boolean).join('\n'),
    romanTitle,
    deityName,
    duration,
  };
}
