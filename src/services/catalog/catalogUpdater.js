import * as v from 'valibot';

import { createStoredRecord } from '../../db/storedRecord';
import { MS_PER_DAY } from '../../engine/istDate';
import { fetchText } from '../fetchText';
import { getCatalogUrl } from './catalogUrl';
import { parseManifest } from './manifestSchema';
import { mergeCatalog, seedBundledCatalog } from './mergeCatalog';

const MANIFEST_TIMEOUT_MS = 15_000;
export const MAX_MANIFEST_BYTES = 10_000_000;

const checkSchema = v.object({ checkedAt: v.fallback(v.number(), 0) });

export function createCatalogUpdater({ config, database, storage, fetch, timeoutMs = MANIFEST_TIMEOUT_MS }) {
  const lastCheck = createStoredRecord(storage, 'catalogCheck', checkSchema);
  return {
    /** The absolute difference keeps a clock that was set back from suspending the checks. */
    isCheckDue: async () => Math.abs(Date.now() - (await lastCheck.load()).checkedAt) >= MS_PER_DAY,

    /** Resolves to `{ isMerged, addedCount }`. On any fault it rejects and the stored catalog is unchanged. */
    async updateCatalog() {
      await lastCheck.save({ checkedAt: Date.now() });
      const url = getCatalogUrl(config, 'manifest.json');
      const body = await fetchText(fetch, url, { timeoutMs, maxBytes: MAX_MANIFEST_BYTES });
      const manifest = parseManifest(JSON.parse(body));
      // A partial manifest that was stored first would keep the bundled prayers out for good.
      await seedBundledCatalog(database);
      return mergeCatalog(database, manifest);
    },
  };
}
