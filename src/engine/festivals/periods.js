// The periods of a day that decide a festival. Daytime and night have 15 muhurtas each.
import { MS_PER_MINUTE } from '../istDate';
import { getParts, MUHURTA_COUNT } from '../panchang/muhurtas';

const ARUNODAYA_MS = 96 * MS_PER_MINUTE;

export const getDayMuhurtas = (day, first, last) => getParts(day.sunrise, day.sunset, MUHURTA_COUNT, first, last);
const getNightMuhurtas = (day, first, last) => getParts(day.sunset, day.nextSunrise, MUHURTA_COUNT, first, last);

export const getArunodaya = (day) => ({ start: day.sunrise - ARUNODAYA_MS, end: day.sunrise });
export const getDaytime = (day) => ({ start: day.sunrise, end: day.sunset });
export const getMadhyahna = (day) => getDayMuhurtas(day, 7, 9);
export const getAparahna = (day) => getDayMuhurtas(day, 10, 12);
export const getPradosha = (day) => getNightMuhurtas(day, 1, 3);
export const getNishita = (day) => getNightMuhurtas(day, 8, 8);

export const getSolarNoon = (day) => (day.sunrise + day.sunset) / 2;
export const getSolarMidnight = (day) => (day.sunset + day.nextSunrise) / 2;

export const getDurationMs = ({ start, end }) => end - start;

export const containsInstant = ({ start, end }, instantMs) => start <= instantMs && instantMs < end;

/** Returns the fraction of `period` that `interval` covers, from 0 to 1. */
export function getCoverage(interval, period) {
  const overlapMs = Math.min(interval.end, period.end) - Math.max(interval.start, period.start);
  return Math.max(overlapMs, 0) / getDurationMs(period);
}

export const hasOverlap = (interval, period) => getCoverage(interval, period) > 0;
