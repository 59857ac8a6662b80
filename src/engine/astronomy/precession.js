import { ARCSECONDS_PER_DEGREE, evaluatePolynomial } from './math';

/** The IAU 2000 correction to the IAU 1976 precession rate, which VSOP87D still has. */
export const PRECESSION_CORRECTION_ARCSECONDS_PER_CENTURY = -0.29965;

const PRECESSION_ARCSECONDS = [0, 5029.0966 + PRECESSION_CORRECTION_ARCSECONDS_PER_CENTURY, 1.112];
const LAHIRI_AYANAMSA_ARCSECONDS = [23.857092 * ARCSECONDS_PER_DEGREE, 5028.796, 1.105];

/** Returns the general precession in longitude since J2000 (Laskar 1986, as used with ELP/MPP02). */
export const getPrecessionArcseconds = (centuries) => evaluatePolynomial(PRECESSION_ARCSECONDS, centuries);

/**
 * Returns the mean Lahiri ayanamsa: the angle from the mean equinox to the start of the sidereal zodiac. The
 * polynomial reproduces that of Swiss Ephemeris.
 */
export function getAyanamsaDegrees(centuries) {
  return evaluatePolynomial(LAHIRI_AYANAMSA_ARCSECONDS, centuries) / ARCSECONDS_PER_DEGREE;
}
