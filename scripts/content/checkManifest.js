import { MAX_MANIFEST_BYTES } from '../../src/services/catalog/catalogUpdater';
import { parseManifest } from '../../src/services/catalog/manifestSchema';
import { ContentError } from './ContentError';
import { PATHS } from './projectPaths';

/** Throws if the app would refuse catalog as a manifest. */
export function checkManifest(catalog) {
  const byteCount = Buffer.byteLength(JSON.stringify(catalog));
  if (byteCount > MAX_MANIFEST_BYTES) {
    throw new ContentError(`${PATHS.catalog}: expected at most ${MAX_MANIFEST_BYTES} bytes, received ${byteCount}`);
  }
  try {
    parseManifest(catalog);
  } catch (error) {
    throw new ContentError(`${PATHS.catalog}: ${error.message}`);
  }
}
