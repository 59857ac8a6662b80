import { findCity } from '../cities';
import {
  buildFestivalCalendar,
  findFestival,
  findNextFestival,
  findOtherDate,
  listFestivals,
} from './festivalCalendar';
import { getFestivalTimings } from './festivalTimings';

test('the calendar runs from today to the day before its anniversary', () => {
  const dates = buildFestivalCalendar('2027-01-15', [], 'festival').flatMap(({ entries }) =>
    entries.map(({ date }) => date),
  );
  expect(dates[0]).toBe('2027-01-15');
  expect(dates).not.toContain('2028-01-15');
});

test('an Ekadashi is not the next festival', () => {
  expect(findNextFestival('2027-01-16').festivalId).toBe('mauni-amavasya');
});

test('there is no next festival after the bundled years', () => {
  expect(findNextFestival('2037-01-01')).toBeNull();
});

test.each([
  ['holi', '2027-01-01', '2027-03-22'],
  ['holi', '2029-01-01', undefined],
  ['ganga-dussehra', '2026-01-01', '2026-05-25'],
])('the other date of %s after %s is %s', (festivalId, date, expectedDate) => {
  expect(findOtherDate(findFestival(festivalId, date))).toBe(expectedDate);
});

test.each(['dwarka', 'itanagar'])('every bundled festival has its tithi timings in %s', (cityId) => {
  const misses = listFestivals('2026-01-01', '2036-12-31').filter(
    (festival) => !getFestivalTimings(festival, findCity(cityId)).tithi,
  );
  expect(misses).toEqual([]);
});
