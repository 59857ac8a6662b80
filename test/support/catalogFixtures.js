import catalog from '../../src/data/catalog.json';

export const BUNDLED_VERSION = catalog.version;
export const BUNDLED_PRAYER_COUNT = catalog.prayers.length;

export const findBundledPrayer = (prayerId) => catalog.prayers.find(({ id }) => id === prayerId);

export const getStreamUrl = (prayerId) => `https://catalog.test/catalog/${findBundledPrayer(prayerId).audioPath}`;

/** A prayer with only the fields that a manifest must have, and a Hindi text. */
export const createPrayer = (changes) => ({
  id: 'ram-dhun',
  category: 'bhajan',
  deityId: 'ram',
  titleHi: 'राम धुन',
  titleEn: 'Ram Dhun',
  titleRoman: 'Ram Dhun',
  textHi: 'श्री राम जय राम जय जय राम॥',
  ...changes,
});

export const createNewerManifest = (changes) => ({ version: BUNDLED_VERSION + 1, prayers: [], ...changes });

/** Returns a `fetch` adapter that answers every request with `value` as JSON. */
export function createJsonFetch(value) {
  return jest.fn(async () => {
    const chunks = [new TextEncoder().encode(JSON.stringify(value))];
    const readChunk = async () => ({ done: chunks.length === 0, value: chunks.pop() });
    return { ok: true, status: 200, headers: new Map(), body: { getReader: () => ({ read: readChunk }) } };
  });
}
