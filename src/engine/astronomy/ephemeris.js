import { interpolateDaily } from './interpolation';
import { getMoonLongitudeDegrees } from './moon';
import { getSunLongitudeDegrees } from './sun';
import { getJulianCenturies } from './time';

/**
 * An ephemeris gives the tropical longitudes at an instant. They grow past 360° without wrapping, so that no search
 * meets a discontinuity. This one sums the series on each call, which suits a few distant instants.
 */
export const SERIES_EPHEMERIS = {
  getSunDegrees: (instantMs) => getSunLongitudeDegrees(getJulianCenturies(instantMs)),
  getMoonDegrees: (instantMs) => getMoonLongitudeDegrees(getJulianCenturies(instantMs)),
};

/** Returns an ephemeris that sums the series once a day, which suits many nearby instants. */
export const createInterpolatedEphemeris = () => ({
  getSunDegrees: interpolateDaily(SERIES_EPHEMERIS.getSunDegrees),
  getMoonDegrees: interpolateDaily(SERIES_EPHEMERIS.getMoonDegrees),
});
