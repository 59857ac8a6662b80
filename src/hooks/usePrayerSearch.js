import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPrayerIndex, searchPrayers } from '../services/search/prayerSearch';
import { useLibrary } from '../stores/hooks';

const SEARCH_DELAY_MS = 250;

/** Returns the props of a `SearchField`, the `query` that follows it after a pause, and the results as `sections`. */
export function usePrayerSearch() {
  const { t } = useTranslation();
  const prayers = useLibrary((state) => state.prayers);
  const deitiesById = useLibrary((state) => state.deitiesById);
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const setQueryAfterDelay = useMemo(() => debounce(setQuery, SEARCH_DELAY_MS), []);
  useEffect(() => setQueryAfterDelay.cancel, [setQueryAfterDelay]);

  // Building the index after the first render keeps it out of both that render and the first query.
  useEffect(() => {
    getPrayerIndex(prayers, deitiesById);
  }, [prayers, deitiesById]);

  const sections = useMemo(() => {
    const results = query === '' ? [] : searchPrayers(getPrayerIndex(prayers, deitiesById), query);
    return results.map((result) => ({ title: t(`library.categories.${result.category}`), items: result.prayers }));
  }, [prayers, deitiesById, query, t]);

  function changeText(nextText) {
    setText(nextText);
    setQueryAfterDelay(nextText.trim());
  }

  const fieldProps = { label: t('library.search.placeholder'), value: text, onChangeText: changeText };
  return { fieldProps, query, sections };
}
