import { computePanchang, computeTithiCalendar } from '../engine';
import { addDays, getIstDate, getIstMidnight, MS_PER_MINUTE } from '../engine/istDate';
import { DAYS_PER_WEEK, getMonthStart, getWeekStart } from './calendarDates';

const MONTH_GRID_WEEK_COUNT = 6;
const TWILIGHT_MS = 60 * MS_PER_MINUTE;

/** The field of a Panchang that lists each element's intervals, and the length of the element's cycle. */
export const ELEMENTS = {
  tithi: { field: 'tithis', cycleLength: 30 },
  nakshatra: { field: 'nakshatras', cycleLength: 27 },
  yoga: { field: 'yogas', cycleLength: 27 },
  karana: { field: 'karanas', cycleLength: 60 },
};

export const SKY_EVENTS = ['sunrise', 'sunset', 'moonrise', 'moonset'];

/** Keys are fields of a Panchang. */
export const WINDOW_TONES = {
  brahmaMuhurta: 'auspicious',
  abhijit: 'auspicious',
  rahuKaal: 'inauspicious',
  yamaganda: 'inauspicious',
  gulika: 'inauspicious',
};

export const CHOGHADIYA_TONES = {
  amrit: 'auspicious',
  shubh: 'auspicious',
  labh: 'auspicious',
  char: 'neutral',
  rog: 'inauspicious',
  kaal: 'inauspicious',
  udveg: 'inauspicious',
};

export const PURNIMA = 15;
export const AMAVASYA = 30;

export const getPanchang = (date, city) => computePanchang(date, city.lat, city.lon);

export const isInForce = (interval, now) => Boolean(interval) && interval.start <= now && now < interval.end;

export const isWithinDay = ({ sunrise, nextSunrise }, now) => isInForce({ start: sunrise, end: nextSunrise }, now);

export const findIntervalInForce = (intervals, now) => intervals.find((interval) => isInForce(interval, now));

/**
 * Returns the Panchang of the IST date as `today`, and the one whose sunrise-to-sunrise day contains `now` as
 * `current`. They differ between midnight and sunrise.
 */
export function getLivePanchang(now, city) {
  const today = getPanchang(getIstDate(now), city);
  return { today, current: now < today.sunrise ? getPanchang(addDays(today.date, -1), city) : today };
}

const listBoundaries = (panchang) =>
  [
    ...Object.values(ELEMENTS).flatMap(({ field }) => panchang[field]),
    ...Object.keys(WINDOW_TONES).map((field) => panchang[field]),
    ...panchang.choghadiya.day,
    ...panchang.choghadiya.night,
  ].flatMap((interval) => (interval ? [interval.start, interval.end] : []));

/** Returns the first instant after `now` at which a live display changes: a boundary, or the next minute. */
export function getNextRefresh(now, { today, current }) {
  const nextMinute = (Math.floor(now / MS_PER_MINUTE) + 1) * MS_PER_MINUTE;
  return Math.min(nextMinute, ...[today, current].flatMap(listBoundaries).filter((instant) => instant > now));
}

export const getNextMidnight = (now) => getIstMidnight(addDays(getIstDate(now), 1));

/** Returns 'dawn', 'day', 'dusk' or 'night'. */
export function getSkyPeriod(now, { sunrise, sunset }) {
  if (Math.abs(now - sunrise) <= TWILIGHT_MS) return 'dawn';
  if (Math.abs(now - sunset) <= TWILIGHT_MS) return 'dusk';
  return now > sunrise && now < sunset ? 'day' : 'night';
}

/** Returns the weeks that overlap the month of `date`, each seven `{ date, tithi, skippedTithi }` from Sunday. */
export function getMonthGrid(date, city) {
  const monthStart = getMonthStart(date);
  const dayCount = MONTH_GRID_WEEK_COUNT * DAYS_PER_WEEK;
  const days = computeTithiCalendar(getWeekStart(monthStart), dayCount, city.lat, city.lon);
  return Array.from({ length: MONTH_GRID_WEEK_COUNT }, (_, weekIndex) =>
    days.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  ).filter((week) => getMonthStart(week[0].date) <= monthStart);
}
