import { MS_PER_DAY } from '../istDate';

export const J2000_MS = Date.UTC(2000, 0, 1, 12);
const MS_PER_JULIAN_YEAR = 365.25 * MS_PER_DAY;

// ΔT every five years from 2000, as in Swiss Ephemeris 2.10: observed up to 2020, predicted afterwards. The usual
// Espenak-Meeus polynomial is already 7 s too high in 2027.
const DELTA_T_STEP_YEARS = 5;
const DELTA_T_SECONDS = [63.8, 64.7, 66.1, 67.6, 69.4, 69, 69.3, 70.5, 71.8, 73.2, 74.6, 76.1, 77.6];

/** Returns Terrestrial Time minus Universal Time, by linear interpolation. The end segments extrapolate. */
export function getDeltaTSeconds(instantMs) {
  const position = (instantMs - J2000_MS) / MS_PER_JULIAN_YEAR / DELTA_T_STEP_YEARS;
  const index = Math.min(Math.max(Math.floor(position), 0), DELTA_T_SECONDS.length - 2);
  return DELTA_T_SECONDS[index] + (position - index) * (DELTA_T_SECONDS[index + 1] - DELTA_T_SECONDS[index]);
}

/** Returns Julian centuries of Terrestrial Time from J2000, the argument of every series (Meeus, eq. 22.1). */
export function getJulianCenturies(instantMs) {
  return (instantMs - J2000_MS + getDeltaTSeconds(instantMs) * 1000) / (100 * MS_PER_JULIAN_YEAR);
}

/** Returns Greenwich mean sidereal time, not reduced to 360° (Meeus, eq. 12.4; its T² term stays below 0.04 s). */
export function getMeanSiderealDegrees(instantMs) {
  return 280.46061837 + (360.98564736629 * (instantMs - J2000_MS)) / MS_PER_DAY;
}
