export const MUHURTA_COUNT = 15;
const WEDNESDAY = 3;

// The eighth of daytime that each period takes, from Sunday to Saturday.
const RAHU_KAAL_PARTS = [8, 2, 7, 5, 6, 4, 3];
const YAMAGANDA_PARTS = [5, 4, 3, 2, 1, 7, 6];
const GULIKA_PARTS = [7, 6, 5, 4, 3, 2, 1];

/** Divides `startMs` to `endMs` into `partCount` equal parts and returns the span from `firstPart` to `lastPart`. */
export function getParts(startMs, endMs, partCount, firstPart, lastPart = firstPart) {
  const getPartEnd = (part) => startMs + Math.round(((endMs - startMs) * part) / partCount);
  return { start: getPartEnd(firstPart - 1), end: getPartEnd(lastPart) };
}

/** Returns the day's inauspicious and auspicious windows. Abhijit is not observed on Wednesday. */
export function computeMuhurtas({ previousSunset, sunrise, sunset }, weekday) {
  const getEighth = (partsByWeekday) => getParts(sunrise, sunset, 8, partsByWeekday[weekday]);
  return {
    rahuKaal: getEighth(RAHU_KAAL_PARTS),
    yamaganda: getEighth(YAMAGANDA_PARTS),
    gulika: getEighth(GULIKA_PARTS),
    abhijit: weekday === WEDNESDAY ? null : getParts(sunrise, sunset, MUHURTA_COUNT, 8),
    brahmaMuhurta: getParts(previousSunset, sunrise, MUHURTA_COUNT, 14),
  };
}
