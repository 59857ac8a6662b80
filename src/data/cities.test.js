import cities from './cities.json';

const DEVANAGARI_PATTERN = /^[\u0900-\u097f -]+$/;

const listIds = (predicate) => cities.filter(predicate).map(({ id }) => id);

describe('cities.json', () => {
  it('has at least 150 cities', () => {
    expect(cities.length).toBeGreaterThanOrEqual(150);
  });

  it('covers all 28 states and 8 union territories', () => {
    expect(new Set(cities.map(({ state }) => state)).size).toBe(36);
  });

  it('has unique ids', () => {
    expect(new Set(cities.map(({ id }) => id)).size).toBe(cities.length);
  });

  it('has kebab-case ids', () => {
    expect(listIds(({ id }) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
  });

  it('is sorted by name', () => {
    const names = cities.map(({ name }) => name);

    expect(names).toEqual([...names].sort((first, second) => first.localeCompare(second, 'en')));
  });

  it.each(['nameHi', 'stateHi'])('writes every %s in Devanagari', (field) => {
    expect(listIds((city) => !DEVANAGARI_PATTERN.test(city[field]))).toEqual([]);
  });

  it('has only coordinates in India', () => {
    expect(listIds(({ lat, lon }) => !(lat > 6 && lat < 37 && lon > 68 && lon < 98))).toEqual([]);
  });

  it('has only the Indian time zone', () => {
    expect(listIds(({ tz }) => tz !== 'Asia/Kolkata')).toEqual([]);
  });

  it.each([
    ['Banaras', 'varanasi'],
    ['काशी', 'varanasi'],
    ['Bangalore', 'bengaluru'],
    ['Bombay', 'mumbai'],
    ['Allahabad', 'prayagraj'],
    ['Delhi', 'new-delhi'],
  ])('gives the alias %s to %s alone', (alias, expectedId) => {
    expect(listIds(({ aliases }) => aliases.includes(alias))).toEqual([expectedId]);
  });
});
