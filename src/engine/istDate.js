// A date is a 'YYYY-MM-DD' string in Indian Standard Time; an instant is a number of epoch milliseconds.

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 1440 * MS_PER_MINUTE;
export const IST_OFFSET_MS = 330 * MS_PER_MINUTE;

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

const parseIstMidnight = (date) => Date.parse(`${date}T00:00:00Z`) - IST_OFFSET_MS;

export function getIstDate(instantMs) {
  return new Date(instantMs + IST_OFFSET_MS).toISOString().slice(0, 10);
}

export function isValidDate(value) {
  if (typeof value !== 'string' || !DATE_PATTERN.test(value)) return false;
  const midnight = parseIstMidnight(value);
  // Date.parse rolls 30 February over into March, which the round trip detects.
  return !Number.isNaN(midnight) && getIstDate(midnight) === value;
}

/** Returns the instant at which `date` begins. Throws a RangeError for a malformed or impossible date. */
export function getIstMidnight(date) {
  if (!isValidDate(date)) throw new RangeError(`date must be an existing date as YYYY-MM-DD, received ${date}`);
  return parseIstMidnight(date);
}

export function addDays(date, dayCount) {
  return getIstDate(getIstMidnight(date) + dayCount * MS_PER_DAY);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date) {
  return new Date(getIstMidnight(date) + IST_OFFSET_MS).getUTCDay();
}
