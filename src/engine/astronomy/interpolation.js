import { MS_PER_DAY } from '../istDate';
import { memoizeByKey } from '../memoizeByKey';

// Days from the start of the interpolated day, nearest first. Eight nodes follow the Moon to 0.05″.
const NODE_OFFSETS_DAYS = [0, 1, -1, 2, -2, 3, -3, 4];

/** Returns the coefficients of Newton's form of the polynomial through the nodes (Abramowitz and Stegun, 25.2.26). */
function getDividedDifferences(nodeValues) {
  const differences = [...nodeValues];
  for (let order = 1; order < differences.length; order++) {
    for (let index = differences.length - 1; index >= order; index--) {
      const spanDays = NODE_OFFSETS_DAYS[index] - NODE_OFFSETS_DAYS[index - order];
      differences[index] = (differences[index] - differences[index - 1]) / spanDays;
    }
  }
  return differences;
}

function evaluateNewtonForm(differences, offsetDays) {
  let sum = 0;
  for (let index = differences.length - 1; index >= 0; index--) {
    sum = sum * (offsetDays - NODE_OFFSETS_DAYS[index]) + differences[index];
  }
  return sum;
}

/**
 * Returns a fast approximation of the smooth function `getValue(instantMs)`, which it samples on demand at 00:00 UTC.
 * The grid is fixed, so the result depends on the instant alone and consecutive days share their boundaries exactly.
 */
export function interpolateDaily(getValue) {
  const getSample = memoizeByKey((epochDay) => getValue(epochDay * MS_PER_DAY));
  const getDifferences = memoizeByKey((epochDay) =>
    getDividedDifferences(NODE_OFFSETS_DAYS.map((offsetDays) => getSample(epochDay + offsetDays))),
  );
  return (instantMs) => {
    const epochDay = Math.floor(instantMs / MS_PER_DAY);
    const offsetMs = instantMs - epochDay * MS_PER_DAY;
    return offsetMs === 0 ? getSample(epochDay) : evaluateNewtonForm(getDifferences(epochDay), offsetMs / MS_PER_DAY);
  };
}
