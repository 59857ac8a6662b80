import { computePanchang, computeTithiCalendar } from '..';

const VARANASI = [25.3176, 82.9739];
const NEW_DELHI = [28.6139, 77.209];

describe('computeTithiCalendar', () => {
  it('repeats a tithi that spans two sunrises', () => {
    expect(computeTithiCalendar('2026-07-22', 3, ...VARANASI)).toEqual([
      { date: '2026-07-22', tithi: 9, skippedTithi: null },
      { date: '2026-07-23', tithi: 9, skippedTithi: null },
      { date: '2026-07-24', tithi: 10, skippedTithi: null },
    ]);
  });

  it('reports a skipped tithi on the day that contains it', () => {
    expect(computeTithiCalendar('2018-12-19', 2, ...NEW_DELHI)).toEqual([
      { date: '2018-12-19', tithi: 11, skippedTithi: 12 },
      { date: '2018-12-20', tithi: 13, skippedTithi: null },
    ]);
  });

  it('agrees with computePanchang on all 42 days of a month view', () => {
    const calendar = computeTithiCalendar('2026-12-27', 42, ...VARANASI);

    const expectedTithis = calendar.map(({ date }) => computePanchang(date, ...VARANASI).tithis[0].number);
    expect(calendar.map(({ tithi }) => tithi)).toEqual(expectedTithis);
  });

  // Dwadashi ends at 06:26:09 on 2018-12-20, which is the time of sunrise at longitude 87.9.
  it.each([
    { side: 'before', lon: 87.89, expectedTithi: 13 },
    { side: 'after', lon: 87.91, expectedTithi: 12 },
  ])('agrees with computePanchang when a tithi ends 2 s $side sunrise', ({ lon, expectedTithi }) => {
    const [, calendarDay] = computeTithiCalendar('2018-12-19', 2, 28.6139, lon);
    const panchang = computePanchang('2018-12-20', 28.6139, lon);

    expect([calendarDay.tithi, panchang.tithis[0].number]).toEqual([expectedTithi, expectedTithi]);
  });

  it.each([
    [['2027-02-30', 42, 25, 83], 'startDate must be a YYYY-MM-DD date from 2000 to 2060, received 2027-02-30'],
    [['2060-12-01', 42, 25, 83], 'dayCount must be an integer from 0 to 31, received 42'],
    [['2060-12-01', 1.5, 25, 83], 'dayCount must be an integer from 0 to 31, received 1.5'],
    [['2027-01-01', 42, 95, 83], 'lat must be a number from -90 to 90, received 95'],
  ])('rejects %p', (parameters, expectedMessage) => {
    expect(() => computeTithiCalendar(...parameters)).toThrow(expectedMessage);
  });
});
