import { computeModulo } from '../astronomy/math';
import { getAyanamsaDegrees } from '../astronomy/precession';
import { findCrossing } from '../astronomy/rootFinding';
import { getJulianCenturies } from '../astronomy/time';

const toSiderealDegrees = (tropicalDegrees, instantMs) =>
  tropicalDegrees - getAyanamsaDegrees(getJulianCenturies(instantMs));

const getSiderealSunDegrees = (ephemeris, instantMs) =>
  toSiderealDegrees(ephemeris.getSunDegrees(instantMs), instantMs);

const getSiderealMoonDegrees = (ephemeris, instantMs) =>
  toSiderealDegrees(ephemeris.getMoonDegrees(instantMs), instantMs);

const getYogaDegrees = (ephemeris, instantMs) =>
  getSiderealSunDegrees(ephemeris, instantMs) + getSiderealMoonDegrees(ephemeris, instantMs);

export const getElongationDegrees = (ephemeris, instantMs) =>
  ephemeris.getMoonDegrees(instantMs) - ephemeris.getSunDegrees(instantMs);

// An element divides each turn of an increasing angle into `count` equal segments. A segment's index runs on from turn
// to turn; its number is the traditional one, from 1 to `count`.
export const TITHI = { count: 30, getDegrees: getElongationDegrees };
export const KARANA = { count: 60, getDegrees: getElongationDegrees };
export const NAKSHATRA = { count: 27, getDegrees: getSiderealMoonDegrees };
export const YOGA = { count: 27, getDegrees: getYogaDegrees };
export const MOON_SIGN = { count: 12, getDegrees: getSiderealMoonDegrees };
export const SUN_SIGN = { count: 12, getDegrees: getSiderealSunDegrees };

export function getSegmentIndex(ephemeris, element, instantMs) {
  return Math.floor((element.getDegrees(ephemeris, instantMs) * element.count) / 360);
}

export const getSegmentNumber = (element, index) => computeModulo(index, element.count) + 1;

export function findSegmentStart(ephemeris, element, index, nearMs) {
  return findCrossing((instantMs) => element.getDegrees(ephemeris, instantMs), (index * 360) / element.count, nearMs);
}

export const findSegment = (ephemeris, element, index, nearMs) => ({
  start: findSegmentStart(ephemeris, element, index, nearMs),
  end: findSegmentStart(ephemeris, element, index + 1, nearMs),
});

/** Lists the indexes of the segments that overlap the day from `sunrise` to `nextSunrise`. */
export function listSegmentIndexes(ephemeris, element, { sunrise, nextSunrise }) {
  const firstIndex = getSegmentIndex(ephemeris, element, sunrise);
  const lastIndex = getSegmentIndex(ephemeris, element, nextSunrise - 1);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/** Lists `{ number, start, end }` for each segment that overlaps `day`, not clamped to it. */
export function listIntervals(ephemeris, element, day) {
  const indexes = listSegmentIndexes(ephemeris, element, day);
  const boundaries = [...indexes, indexes[indexes.length - 1] + 1].map((index) =>
    findSegmentStart(ephemeris, element, index, day.sunrise),
  );
  return indexes.map((index, position) => ({
    number: getSegmentNumber(element, index),
    start: boundaries[position],
    end: boundaries[position + 1],
  }));
}

/** Lists `{ number, end }` for each sign in force during `day`. The last one outlasts the day: its `end` is null. */
export function listSigns(ephemeris, element, day) {
  return listSegmentIndexes(ephemeris, element, day).map((index, position, indexes) => ({
    number: getSegmentNumber(element, index),
    end: position < indexes.length - 1 ? findSegmentStart(ephemeris, element, index + 1, day.sunrise) : null,
  }));
}
