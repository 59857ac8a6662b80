import { MS_PER_DAY } from '../istDate';

const DEFAULT_TOLERANCE_MS = 0.01;

/**
 * Returns the instant between `startMs` and `endMs` at which `getValue` rises through zero, or null when it does not.
 * This is regula falsi with the Anderson-Björck step, which never leaves the bracket.
 */
export function findRoot(getValue, startMs, endMs, toleranceMs = DEFAULT_TOLERANCE_MS) {
  let oppositeMs = startMs;
  let oppositeValue = getValue(startMs);
  let latestMs = endMs;
  let latestValue = getValue(endMs);
  if (oppositeValue > 0 || latestValue <= 0) return null;

  for (;;) {
    const estimateMs = latestMs - (latestValue * (latestMs - oppositeMs)) / (latestValue - oppositeValue);
    if (Math.abs(estimateMs - latestMs) <= toleranceMs) return estimateMs;
    const value = getValue(estimateMs);
    if (value === 0) return estimateMs;
    if (value * latestValue < 0) {
      oppositeMs = latestMs;
      oppositeValue = latestValue;
    } else {
      const weight = 1 - value / latestValue;
      oppositeValue *= weight > 0 ? weight : 0.5;
    }
    latestMs = estimateMs;
    latestValue = value;
  }
}

/**
 * Returns the first millisecond at which the increasing angle `getDegrees` has reached `targetDegrees`. The bracket
 * is always a whole UTC day, so `nearMs` affects the time of the search but not its result.
 */
export function findCrossing(getDegrees, targetDegrees, nearMs) {
  const getExcessDegrees = (instantMs) => getDegrees(instantMs) - targetDegrees;
  let dayStartMs = Math.floor(nearMs / MS_PER_DAY) * MS_PER_DAY;
  while (getExcessDegrees(dayStartMs) > 0) dayStartMs -= MS_PER_DAY;
  while (getExcessDegrees(dayStartMs + MS_PER_DAY) <= 0) dayStartMs += MS_PER_DAY;
  return Math.ceil(findRoot(getExcessDegrees, dayStartMs, dayStartMs + MS_PER_DAY));
}
