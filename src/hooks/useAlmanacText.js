import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createAlmanacNames } from '../i18n/almanacNames';
import { createDateFormats } from '../i18n/dateFormats';
import { useSettings } from '../stores/hooks';

/** Returns `t` with the date formats and almanac names for the user's language and month reckoning. */
export function useAlmanacText() {
  const { t } = useTranslation();
  const language = useSettings((state) => state.language);
  const monthReckoning = useSettings((state) => state.monthReckoning);
  return useMemo(
    () => ({ t, ...createDateFormats(t, language), ...createAlmanacNames(t, monthReckoning) }),
    [t, language, monthReckoning],
  );
}
