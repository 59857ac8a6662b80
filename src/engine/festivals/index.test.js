import { computeFestivalDates } from '.';
import { ALMANAC_FESTIVALS } from '../../../test/fixtures/almanacFestivals';
import { getIstMidnight, MS_PER_DAY } from '../istDate';

const BUNDLED_YEARS = [2026, 2027, 2028, 2029, 2030, 2031, 2032, 2033, 2034, 2035, 2036];
const festivals = [2022, 2023, ...BUNDLED_YEARS].flatMap(computeFestivalDates);

const isEkadashi = ({ festivalId }) => festivalId.endsWith('-ekadashi');
const listYear = (year) => festivals.filter(({ date }) => date.startsWith(year));
const listEntries = (year, id) => listYear(year).filter(({ festivalId }) => festivalId === id);
const listDates = (year, id) => listEntries(year, id).map(({ date }) => date);

const listGapsInDays = (entries) =>
  entries.slice(1).map(({ date }, index) => (getIstMidnight(date) - getIstMidnight(entries[index].date)) / MS_PER_DAY);

describe('published dates', () => {
  it.each(ALMANAC_FESTIVALS)('$rule: $festivalId is on $date, as in $source', ({ festivalId, date }) => {
    expect(listDates(date.slice(0, 4), festivalId)).toEqual([date]);
  });
});

describe('an adhika year', () => {
  it('has Padmini and Parama Ekadashi in the adhika month', () => {
    expect(listYear(2026).filter(({ lunarDate }) => lunarDate?.isAdhika)).toMatchObject([
      { festivalId: 'padmini-ekadashi', date: '2026-05-27' },
      { festivalId: 'parama-ekadashi', date: '2026-06-11' },
    ]);
  });

  it('keeps an annual festival in the regular month', () => {
    expect(listDates(2023, 'nag-panchami')).toEqual(['2023-08-21']);
  });
});

describe('lunarDate', () => {
  it("names the rule's tithi in both reckonings", () => {
    expect(listEntries(2026, 'diwali')[0].lunarDate).toEqual({ amanta: 7, purnimanta: 8, isAdhika: false, tithi: 30 });
  });

  it('is null for the solar festival', () => {
    expect(listEntries(2026, 'makar-sankranti')[0].lunarDate).toBeNull();
  });
});

describe('Ekadashi', () => {
  it('can occur twice in a Gregorian year', () => {
    expect(listDates(2027, 'saphala-ekadashi')).toEqual(['2027-01-03', '2027-12-23']);
  });

  it('recurs every 13 to 16 days, also across years', () => {
    const gaps = listGapsInDays(BUNDLED_YEARS.flatMap(listYear).filter(isEkadashi));

    expect([Math.min(...gaps), Math.max(...gaps)]).toEqual([13, 16]);
  });
});

describe.each(BUNDLED_YEARS)('%i', (year) => {
  it('has each of the 48 festivals once', () => {
    const ids = listYear(year)
      .filter((entry) => !isEkadashi(entry))
      .map(({ festivalId }) => festivalId);

    expect([ids.length, new Set(ids).size]).toEqual([48, 48]);
  });

  it('is sorted by date', () => {
    expect(Math.min(...listGapsInDays(listYear(year)))).toBeGreaterThanOrEqual(0);
  });

  it('has the days of Diwali in order', () => {
    const expectedIds = ['dhanteras', 'naraka-chaturdashi', 'diwali', 'govardhan-puja', 'bhai-dooj'];

    const ids = listYear(year).map(({ festivalId }) => festivalId);

    expect(ids.filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
  });
});

describe('input', () => {
  it.each([1999, 2061, 2026.5, '2026'])('rejects the year %p', (year) => {
    expect(() => computeFestivalDates(year)).toThrow(`year must be an integer from 2000 to 2060, received ${year}`);
  });
});
