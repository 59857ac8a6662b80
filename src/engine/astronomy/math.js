export const RADIANS_PER_DEGREE = Math.PI / 180;
export const ARCSECONDS_PER_DEGREE = 3600;

/** Returns the remainder in [0, divisor), also for a negative dividend. */
export const computeModulo = (dividend, divisor) => dividend - divisor * Math.floor(dividend / divisor);

/** Returns the equivalent angle in [-180, 180). */
export const toSignedDegrees = (degrees) => computeModulo(degrees + 180, 360) - 180;

/** Evaluates coefficients[0] + coefficients[1]·x + coefficients[2]·x² + … by Horner's method. */
export function evaluatePolynomial(coefficients, x) {
  let sum = 0;
  for (let power = coefficients.length - 1; power >= 0; power--) sum = sum * x + coefficients[power];
  return sum;
}
