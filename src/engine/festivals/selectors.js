// A tithi usually spans parts of two days. A selector takes its occurrence and returns the day of the observance.
import {
  containsInstant,
  getAparahna,
  getArunodaya,
  getCoverage,
  getDayMuhurtas,
  getDaytime,
  getMadhyahna,
  getNishita,
  getPradosha,
  getSolarNoon,
  hasOverlap,
} from './periods';

/** Lists the days whose sunrise lies in the tithi: usually one, but none or two occur. */
export const listSunriseDays = ({ tithi, days }) => days.filter((day) => containsInstant(tithi, day.sunrise));

export const listOverlappingDays = ({ tithi, days }, getPeriod) =>
  days.filter((day) => hasOverlap(tithi, getPeriod(day)));

/** The day, from sunrise to sunrise, on which the tithi begins. */
export const selectStartDay = ({ tithi, days }) => days.find((day) => tithi.start < day.nextSunrise);

export const selectFirstSunrise = (occurrence) => listSunriseDays(occurrence)[0] ?? selectStartDay(occurrence);

export const selectLastSunrise = (occurrence) => listSunriseDays(occurrence).pop() ?? selectStartDay(occurrence);

/** The day on which the tithi covers sunrise and the next three muhurtas. */
export function selectThreeMuhurtas(occurrence) {
  const isCovered = (day) => getCoverage(occurrence.tithi, getDayMuhurtas(day, 1, 3)) === 1;
  return occurrence.days.find(isCovered) ?? selectStartDay(occurrence);
}

/** The day whose period the tithi covers most. `tieBreak` is 'earlier' or 'later'. */
function selectMostCovered(occurrence, getPeriod, tieBreak) {
  const coverages = occurrence.days.map((day) => getCoverage(occurrence.tithi, getPeriod(day)));
  const maxCoverage = Math.max(...coverages);
  if (maxCoverage === 0) return selectFirstSunrise(occurrence);
  return occurrence.days[tieBreak === 'earlier' ? coverages.indexOf(maxCoverage) : coverages.lastIndexOf(maxCoverage)];
}

export const selectDaytime = (occurrence) => selectMostCovered(occurrence, getDaytime, 'earlier');
export const selectMadhyahna = (occurrence) => selectMostCovered(occurrence, getMadhyahna, 'earlier');
export const selectAparahna = (occurrence) => selectMostCovered(occurrence, getAparahna, 'earlier');
export const selectPradosha = (occurrence) => selectMostCovered(occurrence, getPradosha, 'earlier');
export const selectNishita = (occurrence) => selectMostCovered(occurrence, getNishita, 'later');

export const selectLastMadhyahna = (occurrence) =>
  listOverlappingDays(occurrence, getMadhyahna).pop() ?? selectFirstSunrise(occurrence);

export const selectArunodaya = (occurrence) =>
  listOverlappingDays(occurrence, getArunodaya)[0] ?? selectStartDay(occurrence);

export function selectMoonrise(occurrence) {
  const isCurrentAtMoonrise = (day) => {
    const moonrise = occurrence.findMoonrise(day);
    return moonrise !== null && containsInstant(occurrence.tithi, moonrise);
  };
  return occurrence.days.find(isCurrentAtMoonrise) ?? selectFirstSunrise(occurrence);
}

/** The first day on which the tithi has begun by the instant that `getDeadline` gives. */
const selectBegunBy = ({ tithi, days }, getDeadline) => days.find((day) => tithi.start <= getDeadline(day));

export const selectBegunByNoon = (occurrence) => selectBegunBy(occurrence, getSolarNoon);
export const selectBegunByAparahna = (occurrence) => selectBegunBy(occurrence, (day) => getAparahna(day).start);
export const selectBegunByMuhurta13 = (occurrence) =>
  selectBegunBy(occurrence, (day) => getDayMuhurtas(day, 13, 13).end);
