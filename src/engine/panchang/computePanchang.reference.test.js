import { computePanchang } from '..';
import { ALMANAC_DAYS } from '../../../test/fixtures/almanacDays';

// Computed with Swiss Ephemeris 2.10.03, and not an almanac.
const COMPUTED_VARANASI_DAY = {
  title: 'Varanasi, as computed by Swiss Ephemeris',
  date: '2027-01-01',
  lat: 25.3176,
  lon: 82.9739,
  toleranceSeconds: 5,
  values: { weekday: 5, 'tithis.0.number': 24, 'nakshatras.0.number': 14, 'yogas.0.number': 6, 'karanas.0.number': 48 },
  instants: {
    sunrise: '2027-01-01 06:43:39',
    sunset: '2027-01-01 17:19:18',
    nextSunrise: '2027-01-02 06:43:56',
    moonrise: '2027-01-02 01:53:46',
    moonset: '2027-01-01 12:22:56',
    'tithis.0.start': '2026-12-31 12:32:57',
    'tithis.0.end': '2027-01-01 13:10:34',
    'nakshatras.0.end': '2027-01-01 17:29:49',
    'yogas.0.end': '2027-01-01 11:43:52',
    'karanas.1.end': '2027-01-02 01:43:26',
    'rahuKaal.start': '2027-01-01 10:42:01',
    'brahmaMuhurta.start': '2027-01-01 04:56:19',
  },
};

const parseIst = (timestamp) => Date.parse(`${timestamp.replace(' ', 'T')}+05:30`);

describe.each([...ALMANAC_DAYS, COMPUTED_VARANASI_DAY])('$date: $title', (day) => {
  const panchang = computePanchang(day.date, day.lat, day.lon);
  const getField = (path) => path.split('.').reduce((value, key) => value[key], panchang);

  it.each(Object.entries(day.values))('has %s %j', (path, expected) => {
    expect(getField(path)).toEqual(expected);
  });

  it.each(Object.entries(day.instants))(`has %s within ${day.toleranceSeconds} s of %s`, (path, expected) => {
    expect(Math.abs(getField(path) - parseIst(expected)) / 1000).toBeLessThanOrEqual(day.toleranceSeconds);
  });
});
