import { MS_PER_DAY } from '../istDate';
import { getAltitudeDegrees, toEquatorial } from './coordinates';
import { computeModulo, toSignedDegrees } from './math';
import { findRoot } from './rootFinding';
import { getJulianCenturies, getMeanSiderealDegrees, J2000_MS } from './time';

const REFRACTION_DEGREES = 34 / 60;
const TOLERANCE_MS = 10;
const EARTH_ROTATION_DEGREES_PER_DAY = getMeanSiderealDegrees(J2000_MS + MS_PER_DAY) - getMeanSiderealDegrees(J2000_MS);

// Transit n is the instant at which the local hour angle is n × 180°. A body sets after an even (upper) transit and
// rises after an odd (lower) one, so two consecutive transits bracket each event.
const SET = { transitParity: 0, direction: -1 };
const RISE = { transitParity: 1, direction: 1 };

/**
 * Returns `findRise(startMs, endMs)` and `findSet(startMs, endMs)`, which give the first such event in that span, or
 * null. An event is the upper limb on the sea-level horizon, with standard refraction (Meeus, ch. 15).
 *
 * `body` is SUN or MOON. Its upper limb offset is its semidiameter minus its horizontal parallax.
 */
export function createHorizon(body, getLongitudeDegrees, lat, lon) {
  const msPerHourAngleDegree = MS_PER_DAY / (EARTH_ROTATION_DEGREES_PER_DAY - body.meanMotionDegreesPerDay);
  const hourAngleAtJ2000Degrees = getMeanSiderealDegrees(J2000_MS) + lon - body.meanLongitudeAtJ2000Degrees;

  function getPosition(instantMs) {
    const latitudeDegrees = body.getLatitudeDegrees(getJulianCenturies(instantMs));
    return toEquatorial(getLongitudeDegrees(instantMs), latitudeDegrees, instantMs);
  }

  function getUpperLimbAltitudeDegrees(instantMs) {
    const offsetDegrees = body.getUpperLimbOffsetDegrees(getJulianCenturies(instantMs));
    return getAltitudeDegrees(getPosition(instantMs), lat, lon) + offsetDegrees + REFRACTION_DEGREES;
  }

  function getTransitMs(transitIndex) {
    const meanTransitMs = J2000_MS + (transitIndex * 180 - hourAngleAtJ2000Degrees) * msPerHourAngleDegree;
    const excessDegrees = toSignedDegrees(getPosition(meanTransitMs).hourAngleDegrees + lon - transitIndex * 180);
    return meanTransitMs - excessDegrees * msPerHourAngleDegree;
  }

  function findEvent({ transitParity, direction }, startMs, endMs) {
    const getSignedAltitudeDegrees = (instantMs) => direction * getUpperLimbAltitudeDegrees(instantMs);
    // The mean transit can precede the true one, so the search begins one transit early.
    const earliestIndex = Math.floor(((startMs - J2000_MS) / msPerHourAngleDegree + hourAngleAtJ2000Degrees) / 180) - 1;
    for (let index = earliestIndex + computeModulo(earliestIndex + transitParity, 2); ; index += 2) {
      const bracketEndMs = getTransitMs(index + 1);
      if (bracketEndMs < startMs) continue;
      const bracketStartMs = getTransitMs(index);
      if (bracketStartMs >= endMs) return null;
      const rootMs = findRoot(getSignedAltitudeDegrees, bracketStartMs, bracketEndMs, TOLERANCE_MS);
      if (rootMs !== null && rootMs >= startMs) return rootMs < endMs ? Math.floor(rootMs) : null;
    }
  }

  return {
    findRise: (startMs, endMs) => findEvent(RISE, startMs, endMs),
    findSet: (startMs, endMs) => findEvent(SET, startMs, endMs),
  };
}
