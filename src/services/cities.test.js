import { listCities, listPopularCities, searchCities } from './cities';

test.each([
  ['banaras', 'varanasi'],
  ['काशी', 'varanasi'],
  ['bangalore', 'bengaluru'],
  [' MUMBAI ', 'mumbai'],
  ['allahabad', 'prayagraj'],
  ['delhi', 'new-delhi'],
  ['दिल्ली', 'new-delhi'],
  ['ujain', 'ujjain'],
  ['hardwar', 'haridwar'],
])('"%s" finds %s first', (query, expectedId) => {
  expect(searchCities(query)[0].id).toBe(expectedId);
});

test('a state finds its cities', () => {
  expect(searchCities('tamil nadu').map(({ id }) => id)).toEqual(expect.arrayContaining(['chennai', 'madurai']));
});

test("a city's own name, in either script, finds a city of that name first", () => {
  const misses = listCities('en').filter((city) =>
    ['name', 'nameHi'].some((field) => searchCities(city[field])[0][field] !== city[field]),
  );
  expect(misses).toEqual([]);
});

test.each([
  ['goa', 'Goa'],
  ['orissa', 'Odisha'],
  ['MP', 'Madhya Pradesh'],
])('"%s" finds a city of %s first', (query, expectedState) => {
  expect(searchCities(query)[0].state).toBe(expectedState);
});

test('every suggested city exists', () => {
  expect(listPopularCities()).not.toContain(undefined);
});
