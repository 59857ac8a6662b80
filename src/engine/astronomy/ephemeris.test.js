import * as fc from 'fast-check';
import { createInterpolatedEphemeris, SERIES_EPHEMERIS } from './ephemeris';
import { ARCSECONDS_PER_DEGREE, toSignedDegrees } from './math';
import { getAyanamsaDegrees } from './precession';
import { getDeltaTSeconds, getJulianCenturies } from './time';

const getErrorArcseconds = (actualDegrees, expectedDegrees) =>
  Math.abs(toSignedDegrees(actualDegrees - expectedDegrees)) * ARCSECONDS_PER_DEGREE;

// Computed with Swiss Ephemeris 2.10.03, without nutation.
describe.each([
  { timestamp: '2000-07-01T00:00Z', sunDegrees: 99.47133, moonDegrees: 88.01212, ayanamsaDegrees: 23.864034 },
  { timestamp: '2030-07-01T00:00Z', sunDegrees: 99.23632, moonDegrees: 100.36073, ayanamsaDegrees: 24.28311 },
  { timestamp: '2060-07-01T00:00Z', sunDegrees: 99.95116, moonDegrees: 136.15475, ayanamsaDegrees: 24.702279 },
])('at $timestamp', ({ timestamp, sunDegrees, moonDegrees, ayanamsaDegrees }) => {
  const instantMs = Date.parse(timestamp);

  it("gives the Sun's longitude within 0.3″", () => {
    expect(getErrorArcseconds(SERIES_EPHEMERIS.getSunDegrees(instantMs), sunDegrees)).toBeLessThan(0.3);
  });

  it("gives the Moon's longitude within 1″", () => {
    expect(getErrorArcseconds(SERIES_EPHEMERIS.getMoonDegrees(instantMs), moonDegrees)).toBeLessThan(1);
  });

  it('gives the ayanamsa within 0.02″', () => {
    expect(getErrorArcseconds(getAyanamsaDegrees(getJulianCenturies(instantMs)), ayanamsaDegrees)).toBeLessThan(0.02);
  });
});

describe('getDeltaTSeconds', () => {
  it.each([
    [2027, 68.8],
    [2036, 70.8],
    [2050, 74.6],
  ])('is within 0.5 s of Swiss Ephemeris in %i', (year, expectedSeconds) => {
    expect(getDeltaTSeconds(Date.UTC(year, 0, 1))).toBeCloseTo(expectedSeconds, 0);
  });
});

describe('createInterpolatedEphemeris', () => {
  it("follows the Moon's series within 0.05″", () => {
    const { getMoonDegrees } = createInterpolatedEphemeris();
    const instants = fc.integer({ min: Date.UTC(2000, 0, 1), max: Date.UTC(2061, 0, 1) });

    fc.assert(
      fc.property(instants, (instantMs) => {
        expect(getErrorArcseconds(getMoonDegrees(instantMs), SERIES_EPHEMERIS.getMoonDegrees(instantMs))).toBeLessThan(
          0.05,
        );
      }),
      { seed: 108 },
    );
  });
});
