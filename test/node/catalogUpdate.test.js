import { createDatabase } from '../../src/db/database';
import { createCatalogUpdater } from '../../src/services/catalog/catalogUpdater';
import { BUNDLED_PRAYER_COUNT, createNewerManifest, createPrayer, findBundledPrayer } from '../support/catalogFixtures';
import { connectToHost, setUpStandInHost } from '../support/standInHost';
import { startStores } from '../support/startStores';
import { createTestDevice, restartDevice } from '../support/testDevice';
import { createStores } from '../../src/stores/createStores';

const HOUR_MS = 3_600_000;

const host = setUpStandInHost();

afterEach(() => jest.restoreAllMocks());

async function startApp(options) {
  const device = createTestDevice({ ...connectToHost(host), ...options });
  const app = await startStores(device);
  await app.collections.createCollection('Morning', ['shiv-aarti', 'hanuman-chalisa']);
  return { app, device };
}

async function dumpTables(device) {
  const connection = await device.openDatabase();
  const tables = ['catalog', 'prayers', 'deities', 'collections', 'collectionItems'];
  return JSON.stringify(await Promise.all(tables.map((table) => connection.getAllAsync(`SELECT * FROM ${table}`))));
}

async function checkWithManifest(changes) {
  const { app } = await startApp();
  host.configure({ manifest: createNewerManifest(changes) });
  await app.catalogUpdate.checkNow();
  return app;
}

describe('the launch check', () => {
  test('merges a newer manifest', async () => {
    host.configure({ manifest: 'newer' });
    const { app } = await startApp();
    expect(app.library.prayersById.has('kayena-vacha')).toBe(true);
  });

  test('makes no request offline', async () => {
    await startApp({ isOnline: false });
    expect(host.requests).toEqual([]);
  });

  test.each([
    [23, 1],
    [24, 2],
    [-48, 2],
  ])('at a second launch %i hours later has made %i requests', async (hourCount, expectedCount) => {
    const { device } = await startApp();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + hourCount * HOUR_MS);
    await startStores(restartDevice(device));
    expect(host.requests).toHaveLength(expectedCount);
  });
});

describe('a merge', () => {
  test('of a partial manifest keeps the other prayers', async () => {
    const app = await checkWithManifest({ prayers: [createPrayer()] });
    expect(app.library.prayers).toHaveLength(BUNDLED_PRAYER_COUNT + 1);
  });

  test('that comes before the first seeding keeps the bundled prayers', async () => {
    host.configure({ manifest: createNewerManifest({ prayers: [createPrayer()] }) });
    const stores = createStores(createTestDevice(connectToHost(host)));
    await stores.catalogUpdate.getState().checkNow();
    expect(stores.library.getState().prayers).toHaveLength(BUNDLED_PRAYER_COUNT + 1);
  });

  test('updates a prayer by id', async () => {
    const app = await checkWithManifest({ prayers: [{ ...findBundledPrayer('shiv-aarti'), textEn: 'Corrected.' }] });
    expect((await app.library.loadPrayer('shiv-aarti')).textEn).toBe('Corrected.');
  });

  test('ignores unknown fields', async () => {
    const app = await checkWithManifest({ banner: 'new', prayers: [createPrayer({ raga: 'Bhairavi' })] });
    expect(app.catalogUpdate).toMatchObject({ status: 'added', addedCount: 1 });
  });

  test('adds a deity', async () => {
    const deities = [{ id: 'vitthal', nameHi: 'विट्ठल', nameEn: 'Vitthal', sortOrder: 30 }];
    const app = await checkWithManifest({ deities, prayers: [createPrayer({ deityId: 'vitthal' })] });
    expect(app.library.deities.at(-1).nameEn).toBe('Vitthal');
  });

  test('of a lower version changes nothing', async () => {
    const app = await checkWithManifest({ version: 0, removedPrayerIds: ['shiv-aarti'] });
    expect(app.library.prayersById.has('shiv-aarti')).toBe(true);
  });

  test('that removes a prayer keeps its collection item', async () => {
    const app = await checkWithManifest({ removedPrayerIds: ['shiv-aarti'] });
    await app.collections.load();
    expect(app.library.prayersById.has('shiv-aarti')).toBe(false);
    expect(app.collections.collections[0].prayerIds).toEqual(['shiv-aarti', 'hanuman-chalisa']);
  });

  test('that stops in its last step changes nothing', async () => {
    const { app, device } = await startApp();
    const expectedTables = await dumpTables(device);
    const connection = await device.openDatabase();
    await connection.execAsync("CREATE TRIGGER stop BEFORE UPDATE ON catalog BEGIN SELECT raise(FAIL, 'stopped'); END");
    host.configure({ manifest: createNewerManifest({ prayers: [createPrayer()], removedPrayerIds: ['shiv-aarti'] }) });

    await app.catalogUpdate.checkNow();

    expect(await dumpTables(device)).toBe(expectedTables);
  });
});

const withPrayer = (changes) => ({ manifest: createNewerManifest({ prayers: [createPrayer(changes)] }) });
const createPrayers = (count) => Array.from({ length: count }, (_, index) => createPrayer({ id: `prayer-${index}` }));

test.each([
  ['status 404', { status: 404 }],
  ['status 500', { status: 500 }],
  ['an empty reply', { status: 204 }],
  ['a dropped connection', { manifest: 'newer', dropAfterBytes: 5000 }],
  ['truncated JSON', { body: '{"version": 999, "prayers": [' }],
  ['an HTML page', { body: '<!doctype html><title>Sign in to Wi-Fi</title>' }],
  ['a version that is not a number', { manifest: { version: '999', prayers: [] } }],
  ['a manifest over 10 MB', withPrayer({ textEn: 'a'.repeat(10_000_000) })],
  ['5,001 prayers', { manifest: createNewerManifest({ prayers: createPrayers(5001) }) }],
  ['a repeated id', { manifest: createNewerManifest({ prayers: [createPrayer(), createPrayer()] }) }],
  ['a prayer without text', withPrayer({ textHi: ' ' })],
  ['an unknown category', withPrayer({ category: 'film' })],
  ...['../history', 'a/b', ''].map((id) => [`the id "${id}"`, withPrayer({ id })]),
  ...['../a.mp3', 'audio/../../a.mp3', '/a.mp3', 'https://other.test/a.mp3', 'audio\\a.mp3', '%2e%2e/a.mp3'].map(
    (audioPath) => [`the audio path "${audioPath}"`, withPrayer({ audioPath })],
  ),
])('%s fails the check and changes nothing', async (_description, switches) => {
  const { app, device } = await startApp();
  const expectedTables = await dumpTables(device);
  host.configure(switches);

  await app.catalogUpdate.checkNow();

  expect(app.catalogUpdate.status).toBe('failed');
  expect(await dumpTables(device)).toBe(expectedTables);
});

test.each(['delayMs', 'bodyDelayMs'])('the timeout ends a reply that is held by %s', async (switchName) => {
  const device = createTestDevice(connectToHost(host));
  const updater = createCatalogUpdater({ ...device, database: createDatabase(device.openDatabase), timeoutMs: 200 });
  host.configure({ manifest: 'newer', [switchName]: 120_000 });
  await expect(updater.updateCatalog()).rejects.toThrow(/abort/i);
});
