import { addDays, getIstDate, getIstMidnight, getWeekday, isValidDate } from './istDate';

describe('getIstDate', () => {
  it.each([
    ['2026-06-14T18:29:59.999Z', '2026-06-14'],
    ['2026-06-14T18:30:00.000Z', '2026-06-15'],
  ])('puts %s on %s', (timestamp, expectedDate) => {
    expect(getIstDate(Date.parse(timestamp))).toBe(expectedDate);
  });
});

describe('getIstMidnight', () => {
  it('returns 18:30 UTC of the previous date', () => {
    expect(getIstMidnight('2026-06-15')).toBe(Date.parse('2026-06-14T18:30:00Z'));
  });

  it.each(['2026-02-30', '15/06/2026'])('throws a RangeError for %s', (date) => {
    expect(() => getIstMidnight(date)).toThrow(RangeError);
  });
});

describe('addDays', () => {
  it.each([
    ['2028-02-28', 1, '2028-02-29'],
    ['2026-12-31', 1, '2027-01-01'],
    ['2027-03-01', -1, '2027-02-28'],
  ])('moves %s by %i to %s', (date, dayCount, expectedDate) => {
    expect(addDays(date, dayCount)).toBe(expectedDate);
  });
});

describe('getWeekday', () => {
  it('returns 0 for a Sunday', () => {
    expect(getWeekday('2026-11-08')).toBe(0);
  });
});

describe('isValidDate', () => {
  it('accepts a leap day', () => {
    expect(isValidDate('2028-02-29')).toBe(true);
  });

  it.each(['2027-02-29', '2027-13-01', '2027-1-1', '2027-01-01T00:00', '', null, 20270101])('rejects %p', (value) => {
    expect(isValidDate(value)).toBe(false);
  });
});
