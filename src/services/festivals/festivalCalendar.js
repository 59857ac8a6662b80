import detailsByFestivalId from '../../data/festivalDetails.json';
import occurrences from '../../data/festivals.json';
import { addYears, countDaysBetween } from '../calendarDates';

/** Almanacs differ by a day, or by a month when one keeps the festival in an adhika month. */
const MAX_DISPUTE_DAYS = 35;

/** Joins an occurrence with its festival's texts. `kind` is 'festival' or 'ekadashi'. */
const toFestival = (occurrence) => ({
  ...detailsByFestivalId[occurrence.festivalId],
  ...occurrence,
  id: `${occurrence.festivalId}/${occurrence.date}`,
  kind: occurrence.festivalId.endsWith('-ekadashi') ? 'ekadashi' : 'festival',
});

/** Returns the festivals and Ekadashis from `firstDate` to `lastDate` inclusive, by date. */
export const listFestivals = (firstDate, lastDate) =>
  occurrences.filter(({ date }) => date >= firstDate && date <= lastDate).map(toFestival);

/** Returns the first festival on or after `today` that is not an Ekadashi, or null. */
export const findNextFestival = (today) =>
  listFestivals(today, addYears(today, 1)).find(({ kind }) => kind === 'festival') ?? null;

/** Returns the festival's first occurrence on or after `date`, or null. */
export function findFestival(festivalId, date) {
  const occurrence = occurrences.find((other) => other.festivalId === festivalId && other.date >= date);
  return occurrence ? toFestival(occurrence) : null;
}

/** Returns the date on which other almanacs list this occurrence, if they disagree. */
export const findOtherDate = ({ date, otherDates }) =>
  otherDates.find((otherDate) => otherDate !== date && Math.abs(countDaysBetween(date, otherDate)) <= MAX_DISPUTE_DAYS);

/**
 * Returns `[{ month: 'YYYY-MM', entries }]` for the 12 months from `today`. `filter` is 'festival', 'ekadashi' or
 * 'all'; only 'all' includes `holidays`.
 */
export function buildFestivalCalendar(today, holidays, filter) {
  const endDate = addYears(today, 1);
  const entries = [...listFestivals(today, endDate), ...holidays]
    .filter(({ date, kind }) => date >= today && date < endDate && (filter === 'all' || kind === filter))
    .sort((first, second) => (first.date > second.date) - (first.date < second.date));
  const months = [];
  for (const entry of entries) {
    const month = entry.date.slice(0, 7);
    if (months.at(-1)?.month !== month) months.push({ month, entries: [] });
    months.at(-1).entries.push(entry);
  }
  return months;
}
