import * as fc from 'fast-check';

import { startStores } from '../../test/support/startStores';
import { createTestDevice, restartDevice } from '../../test/support/testDevice';

async function startWithCollection(prayerIds) {
  const device = createTestDevice();
  const app = await startStores(device);
  const { collection } = await app.collections.createCollection('Morning', prayerIds);
  return { device, app, collectionId: collection.id };
}

const getPrayerIds = (app) => app.collections.collections[0].prayerIds;

test('a prayer is added at most once', async () => {
  const { app, collectionId } = await startWithCollection(['a', 'b']);
  await app.collections.addPrayer(collectionId, 'a');
  expect(getPrayerIds(app)).toEqual(['a', 'b']);
});

test('a failed write shows the stored items again', async () => {
  const { device, app, collectionId } = await startWithCollection(['a', 'b']);
  const connection = await device.openDatabase();
  await connection.execAsync(
    "CREATE TRIGGER fail BEFORE INSERT ON collectionItems BEGIN SELECT raise(FAIL, 'full'); END",
  );
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await app.collections.movePrayer(collectionId, 'b', 0);

  expect(getPrayerIds(app)).toEqual(['a', 'b']);
  expect(app.notice.notice.messageKey).toBe('common.saveFailed');
});

test('an edit during a rename keeps both changes', async () => {
  const { device, app, collectionId } = await startWithCollection(['a']);

  await Promise.all([
    app.collections.renameCollection(collectionId, 'Dawn'),
    app.collections.addPrayer(collectionId, 'b'),
  ]);

  const restartedApp = await startStores(restartDevice(device));
  expect(restartedApp.collections.collections).toMatchObject([{ name: 'Dawn', prayerIds: ['a', 'b'] }]);
});

test('after any overlapping edits, what is stored is what was shown', async () => {
  const { app, collectionId } = await startWithCollection([]);
  const edit = fc.tuple(
    fc.constantFrom('addPrayer', 'movePrayer', 'removePrayer'),
    fc.constantFrom(...'abcde'),
    fc.nat(5),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(edit), async (edits) => {
      await Promise.all(edits.map(([action, ...parameters]) => app.collections[action](collectionId, ...parameters)));
      const shownIds = getPrayerIds(app);
      await app.collections.load();
      expect(getPrayerIds(app)).toEqual(shownIds);
    }),
    { seed: 1, numRuns: 30 },
  );
});
