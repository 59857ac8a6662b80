import { useAlmanacText } from './useAlmanacText';
import { useLocalize } from './useLocalize';

/** Festivals whose day is set by something other than a tithi. */
const DAY_DESCRIPTION_KEYS = { 'makar-sankranti': 'festivals.sunEntersMakara', holi: 'festivals.afterHolikaDahan' };

/** Returns the name of a calendar entry and the line under it: its lunar date, or what else sets its day. */
export function useFestivalLabels(entry) {
  const { t, getLunarDateName } = useAlmanacText();
  const localize = useLocalize();
  const { kind, festivalId, lunarDate } = entry;
  const descriptionKey = kind === 'holiday' ? 'festivals.kinds.holiday' : DAY_DESCRIPTION_KEYS[festivalId];
  return {
    name: localize(entry, 'name'),
    dayDescription: descriptionKey ? t(descriptionKey) : getLunarDateName(lunarDate, lunarDate.tithi),
  };
}
