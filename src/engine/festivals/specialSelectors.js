// Selectors of the observances that also depend on a nakshatra, a karana or the following tithi.
import {
  containsInstant,
  getAparahna,
  getCoverage,
  getDaytime,
  getDurationMs,
  getNishita,
  getPradosha,
  getSolarMidnight,
  hasOverlap,
} from './periods';
import {
  listOverlappingDays,
  listSunriseDays,
  selectAparahna,
  selectFirstSunrise,
  selectLastSunrise,
  selectStartDay,
} from './selectors';

const ROHINI = 4;
const SHRAVANA = 22;

const getNextDay = ({ days }, day) => days[days.indexOf(day) + 1];

const hasNakshatra = (occurrence, number, day, getPeriod) =>
  occurrence
    .listNakshatras(day)
    .some((nakshatra) => nakshatra.number === number && hasOverlap(nakshatra, getPeriod(day)));

/** The aparahna day, unless only the next day joins Dashami at sunrise with Shravana from sunrise into aparahna. */
export function selectDussehra(occurrence) {
  const firstDay = selectAparahna(occurrence);
  const nextDay = getNextDay(occurrence, firstDay);
  const isPostponed =
    containsInstant(occurrence.tithi, nextDay.sunrise) &&
    occurrence.listNakshatras(nextDay)[0].number === SHRAVANA &&
    hasNakshatra(occurrence, SHRAVANA, nextDay, getAparahna) &&
    !hasNakshatra(occurrence, SHRAVANA, firstDay, getAparahna);
  return isPostponed ? nextDay : firstDay;
}

/** The sunrise day if its nishita has Ashtami or Rohini; otherwise the day whose nishita has Ashtami. */
export function selectJanmashtami(occurrence) {
  const nishitaDays = listOverlappingDays(occurrence, getNishita);
  const preferredDay = listSunriseDays(occurrence).find(
    (day) => nishitaDays.includes(day) || hasNakshatra(occurrence, ROHINI, day, getNishita),
  );
  return preferredDay ?? nishitaDays[0] ?? selectFirstSunrise(occurrence);
}

/**
 * The evening whose pradosha has Purnima. The fire is not lit in Bhadra, the first half of Purnima, so of two evenings
 * it is the second. A Bhadra that outlasts midnight moves it to the next day if Purnima fills most of that daytime.
 */
export function selectHolikaDahan(occurrence) {
  const { tithi: purnima, nextTithi: pratipada, firstKarana: bhadra } = occurrence;
  const day = listOverlappingDays(occurrence, getPradosha).pop() ?? selectStartDay(occurrence);
  if (bhadra.end < getSolarMidnight(day)) return day;

  const nextDay = getNextDay(occurrence, day);
  const minCoverage = getDurationMs(pratipada) > getDurationMs(purnima) ? 3 / 4 : 7 / 8;
  return getCoverage(purnima, getDaytime(nextDay)) >= minCoverage ? nextDay : day;
}

export const selectHoli = (occurrence) => getNextDay(occurrence, selectHolikaDahan(occurrence));

/** The Smarta fast. It is broken in Dwadashi the next morning, so it comes earlier when Dwadashi has no sunrise. */
export function selectEkadashi(occurrence) {
  const { nextTithi: dwadashi, days } = occurrence;
  if (listSunriseDays({ tithi: dwadashi, days }).length > 0) return selectLastSunrise(occurrence);

  const sunriseDays = listSunriseDays(occurrence);
  return sunriseDays.length === 2 ? sunriseDays[0] : selectStartDay(occurrence);
}
