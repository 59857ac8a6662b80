import { execFileSync } from 'node:child_process';
import { computePanchang } from '..';
import { IST_OFFSET_MS, MS_PER_MINUTE } from '../istDate';

const VARANASI = [25.3176, 82.9739];
const NEW_DELHI = [28.6139, 77.209];
const TORONTO = [43.65, -79.38];

function formatIstMinute(instantMs) {
  const roundedMs = Math.round(instantMs / MS_PER_MINUTE) * MS_PER_MINUTE;
  return new Date(roundedMs + IST_OFFSET_MS).toISOString().slice(0, 16).replace('T', ' ');
}

const listEnds = (intervals) => intervals.map(({ number, end }) => [number, end && formatIstMinute(end)]);

describe('intervals', () => {
  it('ends Amavasya on the same day when the elongation wraps at 360°', () => {
    const { tithis } = computePanchang('2020-04-23', ...NEW_DELHI);

    expect(listEnds(tithis)[0]).toEqual([30, '2020-04-23 07:56']);
  });

  it('lists a skipped tithi between its neighbours', () => {
    const { tithis } = computePanchang('2018-12-19', ...NEW_DELHI);

    expect(listEnds(tithis)).toEqual([
      [11, '2018-12-19 07:35'],
      [12, '2018-12-20 06:26'],
      [13, '2018-12-21 04:35'],
    ]);
  });

  it('lists one tithi when it spans two sunrises', () => {
    const { tithis } = computePanchang('2026-07-22', ...VARANASI);

    expect(listEnds(tithis)).toEqual([[9, '2026-07-23 07:04']]);
  });

  it('puts an end after midnight on the next date', () => {
    const { nakshatras } = computePanchang('2026-01-15', ...VARANASI);

    expect(listEnds(nakshatras)[0]).toEqual([18, '2026-01-16 05:48']);
  });
});

describe('signs', () => {
  it("lists both of the Sun's signs on the day of a transit", () => {
    const { sunSigns } = computePanchang('2027-01-14', ...VARANASI);

    expect(listEnds(sunSigns)).toEqual([
      [9, '2027-01-14 21:10'],
      [10, null],
    ]);
  });

  it('gives no end to a Moon sign that outlasts the day', () => {
    expect(computePanchang('2027-01-01', ...VARANASI).moonSigns).toEqual([{ number: 7, end: null }]);
  });

  it('ends a Moon sign on the day whose night holds the transit', () => {
    const { moonSigns } = computePanchang('2026-12-31', ...VARANASI);

    expect(listEnds(moonSigns)).toEqual([
      [6, '2027-01-01 04:47'],
      [7, null],
    ]);
  });
});

describe('rising and setting', () => {
  it('finds a sunrise that falls on the previous UTC date', () => {
    expect(formatIstMinute(computePanchang('2026-06-15', ...VARANASI).sunrise)).toBe('2026-06-15 05:07');
  });

  it('finds the sunrise of the IST date far from India', () => {
    expect(formatIstMinute(computePanchang('2026-06-15', ...TORONTO).sunrise)).toBe('2026-06-15 15:05');
  });

  it('takes the following sunrise when none falls on the IST date', () => {
    expect(formatIstMinute(computePanchang('2039-04-17', -56.1918, -173.3648).sunrise)).toBe('2039-04-18 00:02');
  });

  it('returns null for a day without a moonrise', () => {
    expect(computePanchang('2027-01-07', ...VARANASI).moonrise).toBeNull();
  });

  it('returns null for a day without a moonset', () => {
    expect(computePanchang('2027-01-22', ...VARANASI).moonset).toBeNull();
  });
});

describe('moon phase', () => {
  it('is that of sunrise', () => {
    expect(computePanchang('2027-01-01', ...VARANASI).moonPhase).toEqual({
      elongationDegrees: expect.closeTo(284.888, 2),
      illuminatedFraction: expect.closeTo(0.373, 2),
    });
  });
});

describe('purity', () => {
  afterEach(() => jest.useRealTimers());

  it('does not depend on the clock', () => {
    jest.useFakeTimers({ now: Date.UTC(2001, 0, 1) });
    const expected = computePanchang('2026-03-08', ...VARANASI);

    jest.setSystemTime(Date.UTC(2055, 6, 1, 15));

    expect(computePanchang('2026-03-08', ...VARANASI)).toEqual(expected);
  });

  // A Jest worker cannot change its own time zone.
  it('does not depend on a device time zone that changes to daylight time that day', () => {
    const script = `JSON.stringify(require('./src/engine').computePanchang('2026-03-08', ${VARANASI}))`;

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
      env: { ...process.env, TZ: 'America/Los_Angeles' },
    });

    expect(JSON.parse(output)).toEqual(computePanchang('2026-03-08', ...VARANASI));
  });
});

describe('input', () => {
  it.each(['2000-01-01', '2060-12-31'])('accepts the supported limit %s', (date) => {
    expect(computePanchang(date, ...VARANASI).date).toBe(date);
  });

  it.each([
    [['2027-02-29', 25, 83], 'date must be a YYYY-MM-DD date from 2000 to 2060, received 2027-02-29'],
    [['1 Jan 2027', 25, 83], 'date must be a YYYY-MM-DD date from 2000 to 2060, received 1 Jan 2027'],
    [['1999-12-31', 25, 83], 'date must be a YYYY-MM-DD date from 2000 to 2060, received 1999-12-31'],
    [['2061-01-01', 25, 83], 'date must be a YYYY-MM-DD date from 2000 to 2060, received 2061-01-01'],
    [['2027-01-01', 90.5, 83], 'lat must be a number from -90 to 90, received 90.5'],
    [['2027-01-01', NaN, 83], 'lat must be a number from -90 to 90, received NaN'],
    [['2027-01-01', 25, -181], 'lon must be a number from -180 to 180, received -181'],
    [['2027-01-01', 25, undefined], 'lon must be a number from -180 to 180, received undefined'],
    [['2026-12-21', 78, 15], 'lat must have a sunrise and a sunset on 2026-12-21, received 78'],
    [['2026-06-21', 78, 15], 'lat must have a sunrise and a sunset on 2026-06-21, received 78'],
    [['2026-03-18', 90, 0], 'lat must have a sunrise and a sunset on 2026-03-18, received 90'],
  ])('rejects %p', (parameters, expectedMessage) => {
    const computeDay = () => computePanchang(...parameters);

    expect(computeDay).toThrow(RangeError);
    expect(computeDay).toThrow(expectedMessage);
  });
});
