import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';

import { getIstDate, IST_OFFSET_MS, MS_PER_MINUTE } from '../engine/istDate';
import { countDaysBetween } from '../services/calendarDates';

const LOCALES = { en: enUS, hi };

const DATE_PATTERNS = {
  full: 'EEEE, d MMMM yyyy',
  fullWeekday: 'EEEE',
  long: 'd MMMM yyyy',
  weekdayAndDate: 'EEEE, d MMMM',
  dayAndMonth: 'd MMMM',
  dayAndShortMonth: 'd MMM',
  month: 'MMMM yyyy',
  weekday: 'EEE',
  day: 'd',
};

/** The hour at which each part of the day begins. English distinguishes only AM and PM. */
const DAY_PERIODS = [
  [0, 'lateNight'],
  [4, 'morning'],
  [12, 'afternoon'],
  [16, 'evening'],
  [20, 'night'],
];

const roundToMinute = (instant) => Math.round(instant / MS_PER_MINUTE) * MS_PER_MINUTE;

export const isDeviceInIst = () => new Date().getTimezoneOffset() * MS_PER_MINUTE === -IST_OFFSET_MS;

/** Instants are shown in IST, to the nearest minute, whatever the device's time zone. */
export function createDateFormats(t, language) {
  /** `style` is a key of DATE_PATTERNS. */
  const formatDate = (date, style) => format(parseISO(date), DATE_PATTERNS[style], { locale: LOCALES[language] });

  function getClockParts(instant) {
    const istClock = new Date(roundToMinute(instant) + IST_OFFSET_MS);
    const hour = istClock.getUTCHours();
    return {
      clock: `${hour % 12 || 12}:${String(istClock.getUTCMinutes()).padStart(2, '0')}`,
      period: t(`almanac.dayPeriods.${DAY_PERIODS.findLast(([startHour]) => startHour <= hour)[1]}`),
    };
  }

  /** Returns the day and month of `instant` if it is not on `date`, or null. Hindi does not abbreviate months. */
  function formatOtherDate(instant, date) {
    const instantDate = getIstDate(roundToMinute(instant));
    return instantDate === date
      ? null
      : formatDate(instantDate, language === 'hi' ? 'dayAndMonth' : 'dayAndShortMonth');
  }

  const formatDateTime = (instant) =>
    t('almanac.timeOnDate', { time: formatTime(instant), date: formatOtherDate(instant, null) });

  /** With `date`, a time on any other date carries that date. */
  function formatTime(instant, date) {
    return date && formatOtherDate(instant, date) ? formatDateTime(instant) : t('almanac.time', getClockParts(instant));
  }

  /** With `date`, an end on any other date carries that date. */
  function formatRange({ start, end }, date) {
    const [first, last] = [getClockParts(start), getClockParts(end)];
    const range =
      first.period === last.period
        ? t('almanac.time', { clock: `${first.clock} – ${last.clock}`, period: last.period })
        : `${formatTime(start)} – ${formatTime(end)}`;
    const otherDate = date && formatOtherDate(end, date);
    return otherDate ? t('almanac.rangeEndingOnDate', { range, date: otherDate }) : range;
  }

  const formatUntil = (instant, date) => t('almanac.until', { time: formatTime(instant, date) });

  /** "Today", "Tomorrow" or "In 4 days"; null for a past date. */
  function formatCountdown(today, date) {
    const dayCount = countDaysBetween(today, date);
    if (dayCount < 0) return null;
    return t(['common.today', 'almanac.tomorrow'][dayCount] ?? 'almanac.inDays', { dayCount });
  }

  return { formatCountdown, formatDate, formatDateTime, formatOtherDate, formatTime, formatRange, formatUntil };
}
