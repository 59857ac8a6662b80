import detailsByFestivalId from '../../data/festivalDetails.json';
import { createSearchIndex, searchIndex } from '../search/searchIndex';
import { findFestival } from './festivalCalendar';

let festivalIndex;

/** Returns the next occurrence, from `today`, of each festival whose name or alias matches. */
export function searchFestivals(query, today) {
  festivalIndex ??= createSearchIndex(Object.keys(detailsByFestivalId), (festivalId) => {
    const { nameEn, nameHi, aliases } = detailsByFestivalId[festivalId];
    return { names: [nameEn, nameHi], keywords: aliases };
  });
  return searchIndex(festivalIndex, query)
    .map((festivalId) => findFestival(festivalId, today))
    .filter(Boolean)
    .sort((first, second) => (first.date > second.date) - (first.date < second.date));
}
