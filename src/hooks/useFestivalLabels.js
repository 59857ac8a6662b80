import { useAlmanacText } from './useAlmanacText';
import { useLocalize } from './useLocalize';

/** Returns the name of a calendar entry and the line under it: its lunar date, or what else sets its day. */
export function useFestivalLabels(entry) {
  const { t, getLunarDateName } = useAlmanacText();
  const localize = useLocalize();
  const name = localize(entry, 'name');
  if (entry.kind === 'holiday') return { name, dayDescription: t('festivals.kinds.holiday') };
  const { lunarDate } = entry;
  return {
    name,
    dayDescription: lunarDate ? getLunarDateName(lunarDate, lunarDate.tithi) : t('festivals.sunEntersMakara'),
  };
}
