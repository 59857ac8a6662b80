import { BUNDLED_PRAYER_COUNT, BUNDLED_VERSION, createPrayer } from '../../test/support/catalogFixtures';
import { createSqliteConnection } from '../../test/support/sqliteConnection';
import { parseManifest } from '../services/catalog/manifestSchema';
import { mergeCatalog, seedBundledCatalog } from '../services/catalog/mergeCatalog';
import { findPrayer, getCatalogVersion, listPrayerSummaries } from './catalogRepository';
import { createDatabase } from './database';
import { addHistoryEntry, listRecentPrayerIds } from './historyRepository';

function openDatabase() {
  const connection = createSqliteConnection();
  return { connection, database: createDatabase(async () => connection) };
}

test('a database from a newer release is refused, not changed', async () => {
  const { connection, database } = openDatabase();
  await connection.execAsync('PRAGMA user_version = 99');
  await expect(getCatalogVersion(database)).rejects.toThrow('user_version=99');
});

test('a read that starts during a transaction sees all of it', async () => {
  const { database } = openDatabase();
  const writing = database.runTransaction(async (connection) => {
    await connection.runAsync('UPDATE catalog SET version = 1');
    await connection.runAsync('UPDATE catalog SET version = 2');
  });
  expect(await getCatalogVersion(database)).toBe(2);
  await writing;
});

describe('seeding', () => {
  test('stores every bundled prayer', async () => {
    const { database } = openDatabase();
    await seedBundledCatalog(database);
    expect(await listPrayerSummaries(database)).toHaveLength(BUNDLED_PRAYER_COUNT);
  });

  test('writes nothing at a later start', async () => {
    const { connection, database } = openDatabase();
    await seedBundledCatalog(database);
    const withTransactionAsync = jest.spyOn(connection, 'withTransactionAsync');

    await seedBundledCatalog(database);

    expect(withTransactionAsync).not.toHaveBeenCalled();
  });

  test('after an app update keeps a prayer that came from a manifest', async () => {
    const { database } = openDatabase();
    await mergeCatalog(database, parseManifest({ version: BUNDLED_VERSION - 1, prayers: [createPrayer()] }));

    await seedBundledCatalog(database);

    expect(await listPrayerSummaries(database)).toHaveLength(BUNDLED_PRAYER_COUNT + 1);
  });
});

test('text that looks like SQL or JSON is stored as text', async () => {
  const { database } = openDatabase();
  const changes = { titleEn: `'); DROP TABLE prayers; -- "🪔"`, titleRoman: '108', textHi: '{"a": null}' };
  await mergeCatalog(database, parseManifest({ version: 1, prayers: [createPrayer(changes)] }));
  expect(await findPrayer(database, 'ram-dhun')).toMatchObject(changes);
});

describe('history', () => {
  test('lists each prayer once, most recent first', async () => {
    const { database } = openDatabase();
    for (const prayerId of ['a', 'b', 'a', 'c']) await addHistoryEntry(database, prayerId, 0);
    expect(await listRecentPrayerIds(database)).toEqual(['c', 'a', 'b']);
  });

  test('keeps the last 200 entries', async () => {
    const { database } = openDatabase();
    for (let number = 1; number <= 205; number++) await addHistoryEntry(database, `prayer-${number}`, number);
    const prayerIds = await listRecentPrayerIds(database);
    expect([prayerIds.length, prayerIds.at(-1)]).toEqual([200, 'prayer-6']);
  });
});
