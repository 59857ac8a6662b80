import { ARCSECONDS_PER_DEGREE } from './math';
import { PRECESSION_CORRECTION_ARCSECONDS_PER_CENTURY } from './precession';
import { evaluateSeries } from './series';
import seriesTables from './seriesTables.json';

const FK5_CORRECTION_ARCSECONDS = -0.09033;
const ABERRATION_AT_1_AU_ARCSECONDS = -20.4898;
const SEMIDIAMETER_AT_1_AU_ARCSECONDS = 959.63;
const PARALLAX_AT_1_AU_ARCSECONDS = 8.794;

const getDistanceAu = (centuries) => evaluateSeries(seriesTables.earthDistanceAu, centuries);

/**
 * Returns the apparent geocentric longitude from the mean equinox of date, not reduced to 360° (VSOP87D; Meeus,
 * eqs. 25.9 and 25.10).
 */
export function getSunLongitudeDegrees(centuries) {
  const earthArcseconds =
    evaluateSeries(seriesTables.earthLongitudeArcseconds, centuries) +
    FK5_CORRECTION_ARCSECONDS +
    PRECESSION_CORRECTION_ARCSECONDS_PER_CENTURY * centuries;
  const aberrationArcseconds = ABERRATION_AT_1_AU_ARCSECONDS / getDistanceAu(centuries);
  return 180 + (earthArcseconds + aberrationArcseconds) / ARCSECONDS_PER_DEGREE;
}

/** The Sun as horizon.js needs it. Its mean longitude is from Meeus, eq. 25.2; its latitude stays below 1.2″. */
export const SUN = {
  meanLongitudeAtJ2000Degrees: 280.466,
  meanMotionDegreesPerDay: 0.98564736,
  getLatitudeDegrees: () => 0,
  getUpperLimbOffsetDegrees: (centuries) =>
    (SEMIDIAMETER_AT_1_AU_ARCSECONDS - PARALLAX_AT_1_AU_ARCSECONDS) / getDistanceAu(centuries) / ARCSECONDS_PER_DEGREE,
};
