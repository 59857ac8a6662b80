import { isValidDate } from './istDate';

export const MIN_YEAR = 2000;
export const MAX_YEAR = 2060;

function assertInRange(name, value, min, max) {
  if (!Number.isFinite(value) || value < min || value > max) {
    throw new RangeError(`${name} must be a number from ${min} to ${max}, received ${value}`);
  }
}

export function assertIntegerInRange(name, value, min, max) {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(`${name} must be an integer from ${min} to ${max}, received ${value}`);
  }
}

export function assertSupportedDate(name, date) {
  if (!isValidDate(date) || date < `${MIN_YEAR}-01-01` || date > `${MAX_YEAR}-12-31`) {
    throw new RangeError(`${name} must be a YYYY-MM-DD date from ${MIN_YEAR} to ${MAX_YEAR}, received ${date}`);
  }
}

export function assertCoordinates(lat, lon) {
  assertInRange('lat', lat, -90, 90);
  assertInRange('lon', lon, -180, 180);
}
