import { createHorizon } from '../astronomy/horizon';
import { MOON } from '../astronomy/moon';
import { SUN } from '../astronomy/sun';
import { getIstMidnight, MS_PER_DAY, MS_PER_MINUTE } from '../istDate';

// Where the Sun rises at about IST midnight, two sunrises just over 24 hours apart can enclose a whole date.
const SUNRISE_SEARCH_MS = MS_PER_DAY + 60 * MS_PER_MINUTE;

/**
 * Returns the Hindu day of `date`: from the first sunrise after IST midnight to the next one, with the sunsets on
 * either side of that sunrise. Throws a RangeError during polar day or night.
 */
export function computeSolarDay(ephemeris, date, lat, lon) {
  const { findRise, findSet } = createHorizon(SUN, ephemeris.getSunDegrees, lat, lon);
  function requireEvent(instantMs) {
    if (instantMs === null) throw new RangeError(`lat must have a sunrise and a sunset on ${date}, received ${lat}`);
    return instantMs;
  }

  const midnight = getIstMidnight(date);
  const sunrise = requireEvent(findRise(midnight, midnight + SUNRISE_SEARCH_MS));
  const sunset = requireEvent(findSet(sunrise, sunrise + MS_PER_DAY));
  const nextSunrise = requireEvent(findRise(sunset, sunset + MS_PER_DAY));
  const previousSunset = requireEvent(findSet(sunrise - MS_PER_DAY, sunrise));
  return { date, previousSunset, sunrise, sunset, nextSunrise };
}

/** Returns the moonrise and moonset between `sunrise` and `nextSunrise`. Each is null about once a month. */
export function computeMoonEvents(ephemeris, { sunrise, nextSunrise }, lat, lon) {
  const { findRise, findSet } = createHorizon(MOON, ephemeris.getMoonDegrees, lat, lon);
  return { moonrise: findRise(sunrise, nextSunrise), moonset: findSet(sunrise, nextSunrise) };
}
