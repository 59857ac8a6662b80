import { readFileSync } from 'node:fs';

import storedRecords from '../fixtures/format1/storage.json';
import { createSqliteConnection } from '../support/sqliteConnection';
import { startStores } from '../support/startStores';
import { createMemoryStorage, createTestDevice } from '../support/testDevice';

describe('data stored in format 1', () => {
  let app;

  beforeAll(async () => {
    const connection = createSqliteConnection();
    await connection.execAsync(readFileSync('test/fixtures/format1/database.sql', 'utf8'));
    const entries = Object.entries(storedRecords).map(([key, record]) => [key, JSON.stringify(record)]);
    const device = createTestDevice({
      isOnline: false,
      openDatabase: async () => connection,
      storage: createMemoryStorage(Object.fromEntries(entries)),
    });
    device.audioFiles.sizesByFileName.set('ram-dhun.ram-dhun-1.mp3', 11233);
    app = await startStores(device);
  });

  test('keeps every setting, and moves on to the next shloka', () => {
    expect(app.settings).toMatchObject({ ...storedRecords.settings, lastShlokaId: 42 });
  });

  test('keeps the collections with every item in order', () => {
    expect(app.collections.collections).toMatchObject([
      { name: 'सुबह 🪔', prayerIds: ['ram-dhun', 'withdrawn-prayer', 'hanuman-chalisa'] },
      { name: 'Evening', prayerIds: [] },
    ]);
  });

  test('keeps the history', () => {
    expect(app.library.recentPrayerIds).toEqual(['ram-dhun', 'hanuman-chalisa']);
  });

  test('keeps a prayer that came from a manifest', async () => {
    expect((await app.library.loadPrayer('ram-dhun')).textHi).toBe('श्री राम जय राम जय जय राम॥');
  });

  test('keeps the download', () => {
    expect(app.downloads.getFileUri(app.library.prayersById.get('ram-dhun'))).toBe(
      'file:///audio/ram-dhun.ram-dhun-1.mp3',
    );
  });

  test('keeps the queue', () => {
    expect(app.playback).toMatchObject(storedRecords.playback);
  });

  test('keeps the cached holidays', async () => {
    await app.holidays.load('2027-01-11');
    expect(app.holidays.holidays).toMatchObject([{ date: '2027-01-26', nameEn: 'Republic Day' }]);
  });
});
