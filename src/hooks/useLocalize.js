import { useCallback } from 'react';

import { useSettings } from '../stores/hooks';

/** Returns `localize(record, field)`, which reads `<field>Hi` in Hindi, and otherwise `<field>En` or `<field>`. */
export function useLocalize() {
  const language = useSettings((state) => state.language);
  return useCallback(
    (record, field) => (language === 'hi' && record?.[`${field}Hi`]) || record?.[`${field}En`] || record?.[field],
    [language],
  );
}
