import { computeRecitationKey } from '../recitation/recitationCache';
import { ContentError, mapCollectingErrors } from './ContentError';
import { readJsonFile } from './contentFiles';
import { createAudioMetadata, getCachedRecitation, pronouncePrayer } from './prayerAudio';
import { PATHS } from './projectPaths';

/**
 * Returns { prayerId, key, metadata } for each catalog record. Metadata comes from the committed table, so only
 * a prayer whose pronunciation changed is synthesized; without canSynthesize, such a prayer is an error.
 */
export function resolveRecitations(rootDirectory, prayers, { canSynthesize }) {
  const committedMetadata = readJsonFile(rootDirectory, PATHS.recitations) ?? {};
  const pronouncedPrayers = mapCollectingErrors(prayers, (prayer) => {
    const verses = pronouncePrayer(prayer);
    const key = computeRecitationKey(verses);
    if (!committedMetadata[key] && !canSynthesize) {
      throw new ContentError(`${PATHS.recitations} is stale for ${prayer.id}; run npm run content`);
    }
    return { prayerId: prayer.id, key, verses };
  });
  return Promise.all(
    pronouncedPrayers.map(async ({ prayerId, key, verses }) => ({
      prayerId,
      key,
      metadata: committedMetadata[key] ?? createAudioMetadata(await getCachedRecitation(rootDirectory, verses)),
    })),
  );
}
