import { ARCSECONDS_PER_DEGREE, RADIANS_PER_DEGREE } from './math';
import { getJulianCenturies, getMeanSiderealDegrees } from './time';

/** Returns the main term of nutation (Meeus, ch. 22). The omitted terms move a rising by less than 0.1 s. */
function getNutation(centuries) {
  const lunarNodeRadians = (125.04452 - 1934.136261 * centuries) * RADIANS_PER_DEGREE;
  return {
    longitudeDegrees: (-17.2 * Math.sin(lunarNodeRadians)) / ARCSECONDS_PER_DEGREE,
    obliquityDegrees: (9.2 * Math.cos(lunarNodeRadians)) / ARCSECONDS_PER_DEGREE,
  };
}

/** Meeus, eq. 22.2. */
const getMeanObliquityDegrees = (centuries) => 23.4392911 - 0.0130042 * centuries;

/**
 * Converts a longitude from the mean equinox of date and a latitude to the Greenwich hour angle and the declination
 * (Meeus, eqs. 13.3 and 13.4, with the apparent sidereal time of ch. 12).
 */
export function toEquatorial(longitudeDegrees, latitudeDegrees, instantMs) {
  const centuries = getJulianCenturies(instantMs);
  const nutation = getNutation(centuries);
  const obliquity = (getMeanObliquityDegrees(centuries) + nutation.obliquityDegrees) * RADIANS_PER_DEGREE;
  const longitude = (longitudeDegrees + nutation.longitudeDegrees) * RADIANS_PER_DEGREE;
  const latitude = latitudeDegrees * RADIANS_PER_DEGREE;
  const sinObliquity = Math.sin(obliquity);
  const cosObliquity = Math.cos(obliquity);
  const sinLongitude = Math.sin(longitude);

  const rightAscension = Math.atan2(
    sinLongitude * cosObliquity - Math.tan(latitude) * sinObliquity,
    Math.cos(longitude),
  );
  const declination = Math.asin(Math.sin(latitude) * cosObliquity + Math.cos(latitude) * sinObliquity * sinLongitude);
  const siderealDegrees = getMeanSiderealDegrees(instantMs) + nutation.longitudeDegrees * cosObliquity;
  return {
    hourAngleDegrees: siderealDegrees - rightAscension / RADIANS_PER_DEGREE,
    declinationDegrees: declination / RADIANS_PER_DEGREE,
  };
}

/** Returns the geocentric altitude for an observer at `lat` degrees north and `lon` degrees east (Meeus, eq. 13.6). */
export function getAltitudeDegrees({ hourAngleDegrees, declinationDegrees }, lat, lon) {
  const latitude = lat * RADIANS_PER_DEGREE;
  const declination = declinationDegrees * RADIANS_PER_DEGREE;
  const hourAngle = (hourAngleDegrees + lon) * RADIANS_PER_DEGREE;
  const sinAltitude =
    Math.sin(latitude) * Math.sin(declination) + Math.cos(latitude) * Math.cos(declination) * Math.cos(hourAngle);
  // Rounding can carry the sine just past ±1 when the body passes through the zenith.
  return Math.asin(Math.min(Math.max(sinAltitude, -1), 1)) / RADIANS_PER_DEGREE;
}
