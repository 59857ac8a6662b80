import { createInterpolatedEphemeris } from '../astronomy/ephemeris';
import { getWeekday } from '../istDate';
import { assertCoordinates, assertSupportedDate } from '../validation';
import { computeChoghadiya } from './choghadiya';
import {
  getSegmentIndex,
  KARANA,
  listIntervals,
  listSigns,
  MOON_SIGN,
  NAKSHATRA,
  SUN_SIGN,
  TITHI,
  YOGA,
} from './elements';
import { computeAmantaMonth, getLunarMonth, getLunation, getPaksha } from './lunarMonth';
import { computeMoonPhase } from './moonPhase';
import { computeMuhurtas } from './muhurtas';
import { computeMoonEvents, computeSolarDay } from './solarDay';

/**
 * Computes the Panchang from sunrise on the IST `date` to the next sunrise, at `lat` degrees north and `lon` degrees
 * east. Instants are epoch milliseconds. docs/panchang.md defines every field.
 */
export function computePanchang(date, lat, lon) {
  assertSupportedDate('date', date);
  assertCoordinates(lat, lon);

  const ephemeris = createInterpolatedEphemeris();
  const day = computeSolarDay(ephemeris, date, lat, lon);
  const weekday = getWeekday(date);
  const tithis = listIntervals(ephemeris, TITHI, day);
  const month = computeAmantaMonth(getLunation(getSegmentIndex(ephemeris, TITHI, day.sunrise)));

  return {
    date,
    weekday,
    sunrise: day.sunrise,
    sunset: day.sunset,
    nextSunrise: day.nextSunrise,
    ...computeMoonEvents(ephemeris, day, lat, lon),
    tithis,
    nakshatras: listIntervals(ephemeris, NAKSHATRA, day),
    yogas: listIntervals(ephemeris, YOGA, day),
    karanas: listIntervals(ephemeris, KARANA, day),
    paksha: getPaksha(tithis[0].number),
    lunarMonth: getLunarMonth(month, tithis[0].number),
    vikramSamvat: month.vikramSamvat,
    shakaSamvat: month.shakaSamvat,
    moonSigns: listSigns(ephemeris, MOON_SIGN, day),
    sunSigns: listSigns(ephemeris, SUN_SIGN, day),
    moonPhase: computeMoonPhase(ephemeris, day.sunrise),
    ...computeMuhurtas(day, weekday),
    choghadiya: computeChoghadiya(day, weekday),
  };
}
