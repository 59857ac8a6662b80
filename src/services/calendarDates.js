// Arithmetic on 'YYYY-MM-DD' strings. date-fns parses and formats them in the same local zone, so the device's zone
// cancels out.
import { addMonths as addMonthsToLocalDate } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { addDays, getIstMidnight, getWeekday, MS_PER_DAY } from '../engine/istDate';

export const DAYS_PER_WEEK = 7;

/** A day that the target month lacks becomes that month's last day. */
export const addMonths = (date, monthCount) =>
  formatISO(addMonthsToLocalDate(parseISO(date), monthCount), { representation: 'date' });

export const addYears = (date, yearCount) => addMonths(date, yearCount * 12);

export const countDaysBetween = (firstDate, secondDate) =>
  (getIstMidnight(secondDate) - getIstMidnight(firstDate)) / MS_PER_DAY;

/** Returns the Sunday on or before `date`. */
export const getWeekStart = (date) => addDays(date, -getWeekday(date));

export const getMonthStart = (date) => `${date.slice(0, 7)}-01`;

export const listWeekDates = (date) =>
  Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(getWeekStart(date), index));

/** The dates that the Panchang screen can show. */
export const getSelectableRange = (today) => ({ minDate: addYears(today, -1), maxDate: addYears(today, 1) });

export const clampDate = (date, { minDate, maxDate }) => (date < minDate ? minDate : date > maxDate ? maxDate : date);
