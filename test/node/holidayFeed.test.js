import { createHolidayFeed } from '../../src/services/festivals/holidayFeed';
import { connectToHost, setUpStandInHost } from '../support/standInHost';
import { createTestDevice } from '../support/testDevice';

const TODAY = '2027-01-11';
const DAY_MS = 86_400_000;

const host = setUpStandInHost();

afterEach(() => jest.restoreAllMocks());

const createFeed = (options) => createHolidayFeed(createTestDevice({ ...connectToHost(host), ...options }));
const loadNames = async (feed) => (await feed.loadHolidays(TODAY)).map(({ nameEn }) => nameEn);
const advanceClock = (dayCount) => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + dayCount * DAY_MS);

test('both years that the 12 months touch are requested', async () => {
  await loadNames(createFeed());
  expect(host.requests.map(({ path }) => path).sort()).toEqual([
    '/api/v3/PublicHolidays/2027/IN',
    '/api/v3/PublicHolidays/2028/IN',
  ]);
});

test('status 200 gives the holidays that are not bundled under any name', async () => {
  expect(new Set(await loadNames(createFeed()))).toEqual(
    new Set(['Republic Day', 'Good Friday', 'Independence Day', 'Gandhi Jayanti', 'Christmas Day']),
  );
});

test.each(['DIWALI', 'Diwali/Deepavali', 'Vijaya Dashami', 'Dussehra (Vijayadashami)', 'Mahashivratri'])(
  'a record named "%s" yields to the bundled festival',
  async (name) => {
    host.configure({ body: JSON.stringify([{ date: '2027-10-01', name }]) });
    expect(await loadNames(createFeed())).toEqual([]);
  },
);

test('invalid and repeated records are skipped', async () => {
  const validRecord = { date: '2027-05-01', name: 'May Day' };
  const records = [
    null,
    7,
    { date: '2027-02-30', name: 'Impossible' },
    { date: '2027-03-01' },
    validRecord,
    validRecord,
  ];
  host.configure({ body: JSON.stringify(records) });
  expect(await loadNames(createFeed())).toEqual(['May Day']);
});

test('status 204 is an empty list, and is cached', async () => {
  const feed = createFeed();
  host.configure({ status: 204 });
  await loadNames(feed);
  host.configure({});
  expect(await loadNames(feed)).toEqual([]);
});

test.each([
  [6, 2],
  [7, 4],
])('a second load after %i days has made %i requests', async (dayCount, expectedCount) => {
  const feed = createFeed();
  await loadNames(feed);
  advanceClock(dayCount);
  await loadNames(feed);
  expect(host.requests).toHaveLength(expectedCount);
});

test('offline, no request is made', async () => {
  await loadNames(createFeed({ isOnline: false }));
  expect(host.requests).toEqual([]);
});

describe.each([
  ['status 404', { status: 404 }],
  ['status 500', { status: 500 }],
  ['a timeout', { delayMs: 120_000 }, 100],
  ['malformed JSON', { body: '[{"date":' }],
  ['JSON that is not a list', { body: '{"message":"moved"}' }],
])('%s', (_description, switches, timeoutMs) => {
  test('without a cache gives no holidays', async () => {
    host.configure(switches);
    expect(await loadNames(createFeed({ timeoutMs }))).toEqual([]);
  });

  test('with an expired cache gives the cached holidays', async () => {
    const { storage } = createTestDevice();
    await loadNames(createFeed({ storage }));
    advanceClock(30);
    host.configure(switches);
    expect(await loadNames(createFeed({ storage, timeoutMs }))).toContain('Republic Day');
  });
});
