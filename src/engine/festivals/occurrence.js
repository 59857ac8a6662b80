import { addDays, getIstDate } from '../istDate';
import { findSegment, KARANA, listIntervals, NAKSHATRA, TITHI } from '../panchang/elements';
import { getMeanNewMoon } from '../panchang/lunarMonth';
import { computeMoonEvents, computeSolarDay } from '../panchang/solarDay';

const NEW_DELHI = { lat: 28.6139, lon: 77.209 };

// A tithi lasts under 27 hours, so it ends by the second date after its start. The day before may hold the start too.
const CANDIDATE_DAY_OFFSETS = [-1, 0, 1, 2];

/** Lists the days at New Delhi on which an event that begins at `startMs` can be observed. */
export function listCandidateDays(ephemeris, startMs) {
  return CANDIDATE_DAY_OFFSETS.map((dayOffset) =>
    computeSolarDay(ephemeris, addDays(getIstDate(startMs), dayOffset), NEW_DELHI.lat, NEW_DELHI.lon),
  );
}

/** Describes one occurrence of a tithi at New Delhi: all that a selector may read. */
export function createOccurrence(ephemeris, tithiIndex) {
  const nearMs = getMeanNewMoon(tithiIndex / TITHI.count);
  const tithi = findSegment(ephemeris, TITHI, tithiIndex, nearMs);
  return {
    tithi,
    nextTithi: findSegment(ephemeris, TITHI, tithiIndex + 1, tithi.end),
    firstKarana: findSegment(ephemeris, KARANA, 2 * tithiIndex, tithi.start),
    days: listCandidateDays(ephemeris, tithi.start),
    listNakshatras: (day) => listIntervals(ephemeris, NAKSHATRA, day),
    findMoonrise: (day) => computeMoonEvents(ephemeris, day, NEW_DELHI.lat, NEW_DELHI.lon).moonrise,
  };
}
