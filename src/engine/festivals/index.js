import { createInterpolatedEphemeris } from '../astronomy/ephemeris';
import { getIstMidnight } from '../istDate';
import { findSegmentStart, getSegmentIndex, SUN_SIGN, TITHI } from '../panchang/elements';
import { computeAmantaMonth, getLunarMonth, getLunation } from '../panchang/lunarMonth';
import { assertIntegerInRange, MAX_YEAR, MIN_YEAR } from '../validation';
import { createOccurrence, listCandidateDays } from './occurrence';
import { listMonthRules } from './rules';

// A Gregorian year overlaps at most 14 lunations.
const MAX_LUNATION_COUNT = 14;

function listLunarFestivals(ephemeris, lunation) {
  const month = computeAmantaMonth(lunation);
  return listMonthRules(month).map(({ festivalId, tithi, selectDay }) => ({
    festivalId,
    date: selectDay(createOccurrence(ephemeris, lunation * TITHI.count + tithi - 1)).date,
    lunarDate: { ...getLunarMonth(month, tithi), tithi },
  }));
}

/** The Sun leaves Dhanu, its sign on 1 January, for Makara. A transit after sunset is observed on the next day. */
function computeMakarSankranti(ephemeris, yearStartMs) {
  const makaraIndex = getSegmentIndex(ephemeris, SUN_SIGN, yearStartMs) + 1;
  const transitMs = findSegmentStart(ephemeris, SUN_SIGN, makaraIndex, yearStartMs);
  const { date } = listCandidateDays(ephemeris, transitMs).find(({ sunset }) => transitMs <= sunset);
  return { festivalId: 'makar-sankranti', date, lunarDate: null };
}

/**
 * Lists `{ festivalId, date, lunarDate }` for the festivals and Ekadashis of a Gregorian year at New Delhi, by date.
 * `lunarDate` is the rule's `{ amanta, purnimanta, isAdhika, tithi }`, which need not be the tithi at sunrise.
 */
export function computeFestivalDates(year) {
  assertIntegerInRange('year', year, MIN_YEAR, MAX_YEAR);

  const ephemeris = createInterpolatedEphemeris();
  const yearStartMs = getIstMidnight(`${year}-01-01`);
  const firstLunation = getLunation(getSegmentIndex(ephemeris, TITHI, yearStartMs));
  const lunations = Array.from({ length: MAX_LUNATION_COUNT }, (_, offset) => firstLunation + offset);
  return [
    computeMakarSankranti(ephemeris, yearStartMs),
    ...lunations.flatMap((lunation) => listLunarFestivals(ephemeris, lunation)),
  ]
    .filter(({ date }) => date.startsWith(`${year}-`))
    .sort((first, second) => getIstMidnight(first.date) - getIstMidnight(second.date));
}
