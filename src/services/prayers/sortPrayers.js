import { getPrayerTitle } from './scripts';

/** Returns a copy in the alphabetical order of the titles in `script`. */
export function sortPrayersByTitle(prayers, script) {
  const { compare } = new Intl.Collator(script === 'hindi' ? 'hi' : 'en');
  return [...prayers].sort((first, second) => compare(getPrayerTitle(first, script), getPrayerTitle(second, script)));
}
