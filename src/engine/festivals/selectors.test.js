// Tie-breaks and fallbacks that no published date exercises, on idealized days.
import {
  selectArunodaya,
  selectFirstSunrise,
  selectLastMadhyahna,
  selectLastSunrise,
  selectMadhyahna,
  selectMoonrise,
  selectNishita,
  selectPradosha,
} from './selectors';
import { selectDussehra, selectEkadashi, selectHolikaDahan, selectJanmashtami } from './specialSelectors';

const MS_PER_HOUR = 3_600_000;

// Hours count from the midnight that begins Monday. The Sun rises at 06:00 and sets at 18:00, so madhyahna is 10:48 to
// 13:12, aparahna 13:12 to 15:36, pradosha 18:00 to 20:24 and nishita 23:36 to 00:24.
const DAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday'].map((date, index) => ({
  date,
  sunrise: (24 * index - 18) * MS_PER_HOUR,
  sunset: (24 * index - 6) * MS_PER_HOUR,
  nextSunrise: (24 * index + 6) * MS_PER_HOUR,
}));

const createInterval = (startHour, endHour) => ({ start: startHour * MS_PER_HOUR, end: endHour * MS_PER_HOUR });

const createOccurrence = (startHour, endHour, { nextTithiHours = 24, nakshatra } = {}) => ({
  tithi: createInterval(startHour, endHour),
  nextTithi: createInterval(endHour, endHour + nextTithiHours),
  firstKarana: createInterval(startHour, (startHour + endHour) / 2),
  days: DAYS,
  listNakshatras: () => [nakshatra ?? { number: 1, ...createInterval(-24, 96) }],
  findMoonrise: (day) => day.sunset + 2 * MS_PER_HOUR,
});

describe('general selectors', () => {
  it.each([
    ['first sunrise takes the first of two', selectFirstSunrise, [5, 31], 'Monday'],
    ['last sunrise takes the second of two', selectLastSunrise, [5, 31], 'Tuesday'],
    ['last sunrise takes the start day of a skipped tithi', selectLastSunrise, [7, 29], 'Monday'],
    ['madhyahna takes the day that is covered more', selectMadhyahna, [12.5, 36], 'Tuesday'],
    ['last madhyahna takes the second day that is touched', selectLastMadhyahna, [10, 35], 'Tuesday'],
    ['pradosha takes the earlier day on a tie', selectPradosha, [18, 44.5], 'Monday'],
    ['pradosha falls back to sunrise', selectPradosha, [21, 41], 'Tuesday'],
    ['nishita takes the later day on a tie', selectNishita, [23, 49], 'Tuesday'],
    ['arunodaya falls back to the start day', selectArunodaya, [7, 28], 'Monday'],
    ['moonrise takes the first of two', selectMoonrise, [19, 45], 'Monday'],
    ['moonrise falls back to sunrise', selectMoonrise, [21, 43], 'Tuesday'],
  ])('%s', (_title, selectDay, tithiHours, expectedDay) => {
    expect(selectDay(createOccurrence(...tithiHours)).date).toBe(expectedDay);
  });
});

describe('selectDussehra', () => {
  it.each([
    ['moves to the next day when only its aparahna has Shravana', [16, 40], 'Tuesday'],
    ['stays when the first aparahna has Shravana too', [15, 39], 'Monday'],
  ])('%s', (_title, shravanaHours, expectedDay) => {
    const nakshatra = { number: 22, ...createInterval(...shravanaHours) };

    expect(selectDussehra(createOccurrence(12, 35, { nakshatra })).date).toBe(expectedDay);
  });
});

describe('selectJanmashtami', () => {
  it('takes the sunrise day when its nishita has Rohini without Ashtami', () => {
    const nakshatra = { number: 4, ...createInterval(28, 52) };

    expect(selectJanmashtami(createOccurrence(9, 33, { nakshatra })).date).toBe('Tuesday');
  });
});

describe('selectHolikaDahan', () => {
  it.each([
    ['keeps the evening when Bhadra ends before midnight', [10, 34], 24, 'Monday'],
    ['takes the second of two evenings', [19, 43], 24, 'Tuesday'],
    ['moves when Purnima covers 7/8 of the next daytime', [17, 41], 23, 'Tuesday'],
    ['moves at 3/4 when Pratipada is longer', [15.5, 39.5], 25, 'Tuesday'],
    ['stays at 3/4 when Pratipada is shorter', [15.5, 39.5], 23, 'Monday'],
    ['stays below 3/4', [14, 38], 25, 'Monday'],
  ])('%s', (_title, purnimaHours, nextTithiHours, expectedDay) => {
    expect(selectHolikaDahan(createOccurrence(...purnimaHours, { nextTithiHours })).date).toBe(expectedDay);
  });
});

describe('selectEkadashi', () => {
  it('takes the first of two sunrises when Dwadashi has none', () => {
    expect(selectEkadashi(createOccurrence(5.5, 30.5, { nextTithiHours: 23 })).date).toBe('Monday');
  });
});
