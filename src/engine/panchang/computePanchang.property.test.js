import * as fc from 'fast-check';
import { computePanchang, computeTithiCalendar } from '..';
import { addDays, getIstDate } from '../istDate';

const dates = fc.integer({ min: 0, max: 22_270 }).map((dayCount) => addDays('2000-01-01', dayCount));
const createDegreesArbitrary = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);

// East of 130° and west of -130°, sunrise can fall at IST midnight, where a date has none or two.
function assertForAnyDay(check) {
  const property = fc.property(
    dates,
    createDegreesArbitrary(-60, 60),
    createDegreesArbitrary(-130, 130),
    (date, lat, lon) => {
      check(computePanchang(date, lat, lon), lat, lon);
    },
  );
  fc.assert(property, { seed: 108, numRuns: 60 });
}

const listStarts = (intervals) => intervals.map(({ start }) => start);
const listEnds = (intervals) => intervals.map(({ end }) => end);

describe.each([
  ['tithis', 30],
  ['nakshatras', 27],
  ['yogas', 27],
  ['karanas', 60],
])('%s', (field, count) => {
  it('are contiguous', () => {
    assertForAnyDay(({ [field]: intervals }) => {
      expect(listStarts(intervals).slice(1)).toEqual(listEnds(intervals).slice(0, -1));
    });
  });

  it(`are numbered consecutively from 1 to ${count}`, () => {
    assertForAnyDay(({ [field]: intervals }) => {
      const numbers = intervals.map(({ number }) => number);
      expect(numbers).toEqual(numbers.map((_, offset) => ((numbers[0] - 1 + offset) % count) + 1));
    });
  });

  it('begin with the one in force at sunrise', () => {
    assertForAnyDay(({ [field]: intervals, sunrise }) => {
      expect(intervals[0].start).toBeLessThanOrEqual(sunrise);
      expect(intervals[0].end).toBeGreaterThan(sunrise);
    });
  });

  it('end with the first one of the next day, to the millisecond', () => {
    assertForAnyDay((panchang, lat, lon) => {
      expect(panchang[field].at(-1)).toEqual(computePanchang(addDays(panchang.date, 1), lat, lon)[field][0]);
    });
  });
});

describe('the day', () => {
  it('begins on its IST date', () => {
    assertForAnyDay(({ date, sunrise }) => expect(getIstDate(sunrise)).toBe(date));
  });

  it('ends exactly where the next one begins', () => {
    assertForAnyDay(({ date, nextSunrise }, lat, lon) => {
      expect(nextSunrise).toBe(computePanchang(addDays(date, 1), lat, lon).sunrise);
    });
  });

  it('has its windows inside daytime', () => {
    assertForAnyDay(({ sunrise, sunset, rahuKaal, yamaganda, gulika, abhijit }) => {
      const windows = [rahuKaal, yamaganda, gulika, abhijit].filter(Boolean);
      expect(Math.min(...listStarts(windows))).toBeGreaterThanOrEqual(sunrise);
      expect(Math.max(...listEnds(windows))).toBeLessThanOrEqual(sunset);
    });
  });

  it('is covered by Choghadiya without a gap', () => {
    assertForAnyDay(({ sunrise, nextSunrise, choghadiya }) => {
      const parts = [...choghadiya.day, ...choghadiya.night];
      expect([...listStarts(parts), nextSunrise]).toEqual([sunrise, ...listEnds(parts)]);
    });
  });

  it('has the tithis that computeTithiCalendar gives it', () => {
    assertForAnyDay(({ date, tithis, nextSunrise }, lat, lon) => {
      const skippedTithi = tithis.slice(1).find(({ end }) => end < nextSunrise)?.number ?? null;
      expect(computeTithiCalendar(date, 1, lat, lon)).toEqual([{ date, tithi: tithis[0].number, skippedTithi }]);
    });
  });
});
