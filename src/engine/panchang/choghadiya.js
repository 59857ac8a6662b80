import { getParts } from './muhurtas';

const PART_COUNT = 8;

// `firstIds` runs from Sunday to Saturday.
const DAY_SEQUENCE = {
  cycle: ['udveg', 'char', 'labh', 'amrit', 'kaal', 'shubh', 'rog'],
  firstIds: ['udveg', 'amrit', 'rog', 'labh', 'shubh', 'char', 'kaal'],
};
const NIGHT_SEQUENCE = {
  cycle: ['shubh', 'amrit', 'char', 'rog', 'kaal', 'labh', 'udveg'],
  firstIds: ['shubh', 'char', 'kaal', 'udveg', 'amrit', 'rog', 'labh'],
};

function listParts({ cycle, firstIds }, weekday, startMs, endMs) {
  const firstIndex = cycle.indexOf(firstIds[weekday]);
  return Array.from({ length: PART_COUNT }, (_, offset) => ({
    id: cycle[(firstIndex + offset) % cycle.length],
    ...getParts(startMs, endMs, PART_COUNT, offset + 1),
  }));
}

/** Choghadiya divides the daytime and the following night into eight named parts each. */
export function computeChoghadiya({ sunrise, sunset, nextSunrise }, weekday) {
  return {
    day: listParts(DAY_SEQUENCE, weekday, sunrise, sunset),
    night: listParts(NIGHT_SEQUENCE, weekday, sunset, nextSunrise),
  };
}
