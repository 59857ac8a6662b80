import { ARCSECONDS_PER_DEGREE, evaluatePolynomial, RADIANS_PER_DEGREE } from './math';
import { getPrecessionArcseconds } from './precession';
import { evaluateSeries } from './series';
import seriesTables from './seriesTables.json';

const LIGHT_TIME_ARCSECONDS = -0.7;
const EARTH_RADIUS_KM = 6378.14;
const MOON_RADIUS_KM = 1737.4;

/**
 * Returns the apparent geocentric longitude from the mean equinox of date, not reduced to 360° (ELP/MPP02, Chapront
 * and Francou 2003).
 */
export function getMoonLongitudeDegrees(centuries) {
  const arcseconds =
    evaluatePolynomial(seriesTables.moonMeanLongitudeArcseconds, centuries) +
    evaluateSeries(seriesTables.moonLongitudeArcseconds, centuries) +
    getPrecessionArcseconds(centuries) +
    LIGHT_TIME_ARCSECONDS;
  return arcseconds / ARCSECONDS_PER_DEGREE;
}

/** The Moon as horizon.js needs it. Its mean longitude is from Meeus, eq. 47.1. */
export const MOON = {
  meanLongitudeAtJ2000Degrees: 218.316,
  meanMotionDegreesPerDay: 13.17639648,
  getLatitudeDegrees: (centuries) =>
    evaluateSeries(seriesTables.moonLatitudeArcseconds, centuries) / ARCSECONDS_PER_DEGREE,
  getUpperLimbOffsetDegrees: (centuries) =>
    (MOON_RADIUS_KM - EARTH_RADIUS_KM) / evaluateSeries(seriesTables.moonDistanceKm, centuries) / RADIANS_PER_DEGREE,
};
