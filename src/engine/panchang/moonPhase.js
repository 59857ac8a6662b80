import { computeModulo, RADIANS_PER_DEGREE } from '../astronomy/math';
import { getElongationDegrees } from './elements';

/**
 * The elongation is 0° at new moon and 180° at full moon. The fraction follows Meeus, eq. 48.1, with the phase angle
 * taken as 180° minus the elongation, which is within 0.003.
 */
export function computeMoonPhase(ephemeris, instantMs) {
  const elongationDegrees = computeModulo(getElongationDegrees(ephemeris, instantMs), 360);
  return { elongationDegrees, illuminatedFraction: (1 - Math.cos(elongationDegrees * RADIANS_PER_DEGREE)) / 2 };
}
