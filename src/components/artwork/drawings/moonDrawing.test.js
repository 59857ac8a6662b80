import { createSunlitPath, MOON_RADIUS } from './moonDrawing';

/** Returns the x coordinates, in radii, at which the limb and the terminator cross the Moon's equator. */
function measureEquator(elongationDegrees) {
  const arcs = createSunlitPath(elongationDegrees).matchAll(/A(\S+) \S+ 0 0 ([01])/g);
  const [limb, terminator] = [...arcs].map(([, radiusX, sweep]) => ({
    radiusX: radiusX / MOON_RADIUS,
    isClockwise: sweep === '1',
  }));
  // The limb runs down and the terminator runs up, so clockwise means right for one and left for the other.
  return {
    limbX: limb.isClockwise ? limb.radiusX : -limb.radiusX,
    terminatorX: terminator.isClockwise ? -terminator.radiusX : terminator.radiusX,
  };
}

test.each([
  [0, 0],
  [12, 0.011],
  [60, 0.25],
  [90, 0.5],
  [120, 0.75],
  [180, 1],
  [240, 0.75],
  [270, 0.5],
  [300, 0.25],
  [360, 0],
])('at an elongation of %d° the sunlit fraction is %d', (elongationDegrees, expectedFraction) => {
  const { limbX, terminatorX } = measureEquator(elongationDegrees);

  expect(Math.abs(limbX - terminatorX) / 2).toBeCloseTo(expectedFraction, 3);
});

test.each([1, 90, 179, 400])('a waxing moon at %d° is lit on the right', (elongationDegrees) => {
  expect(measureEquator(elongationDegrees).limbX).toBe(1);
});

test.each([181, 270, 359, -40])('a waning moon at %d° is lit on the left', (elongationDegrees) => {
  expect(measureEquator(elongationDegrees).limbX).toBe(-1);
});
