import { createInterpolatedEphemeris } from '../astronomy/ephemeris';
import { addDays, getIstMidnight, MS_PER_DAY } from '../istDate';
import { assertCoordinates, assertIntegerInRange, assertSupportedDate, MAX_YEAR } from '../validation';
import { getSegmentNumber, listSegmentIndexes, TITHI } from './elements';
import { computeSolarDay } from './solarDay';

/**
 * Lists `{ date, tithi, skippedTithi }` for `dayCount` days. `tithi` is the one at sunrise; `skippedTithi` begins and
 * ends before the next sunrise, or is null. The values come from the same functions as those of computePanchang.
 */
export function computeTithiCalendar(startDate, dayCount, lat, lon) {
  assertSupportedDate('startDate', startDate);
  const maxDayCount = (getIstMidnight(`${MAX_YEAR + 1}-01-01`) - getIstMidnight(startDate)) / MS_PER_DAY;
  assertIntegerInRange('dayCount', dayCount, 0, maxDayCount);
  assertCoordinates(lat, lon);

  const ephemeris = createInterpolatedEphemeris();
  return Array.from({ length: dayCount }, (_, dayOffset) => {
    const date = addDays(startDate, dayOffset);
    const indexes = listSegmentIndexes(ephemeris, TITHI, computeSolarDay(ephemeris, date, lat, lon));
    return {
      date,
      tithi: getSegmentNumber(TITHI, indexes[0]),
      skippedTithi: indexes.length > 2 ? getSegmentNumber(TITHI, indexes[1]) : null,
    };
  });
}
