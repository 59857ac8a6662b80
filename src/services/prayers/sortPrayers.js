import { getGroupId } from './categories';
import { getPrayerTitle } from './scripts';

/**
 * Returns the prayers of `groupId` and `deityId` in the alphabetical order of their titles in `script`.
 * A filter that is undefined accepts every prayer.
 */
export function selectSortedPrayers(prayers, { groupId, deityId }, script) {
  const { compare } = new Intl.Collator(script === 'hindi' ? 'hi' : 'en');
  return prayers
    .filter((prayer) => groupId === undefined || getGroupId(prayer.category) === groupId)
    .filter((prayer) => deityId === undefined || prayer.deityId === deityId)
    .sort((first, second) => compare(getPrayerTitle(first, script), getPrayerTitle(second, script)));
}
