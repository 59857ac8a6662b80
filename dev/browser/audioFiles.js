import { createStreamingAudioFiles } from '../streamingAudioFiles';

const openCache = () => caches.open('audio');

const cachedBlobs = {
  get: async (fileName) => (await (await openCache()).match(`/${fileName}`))?.blob(),
  set: async (fileName, blob) => (await openCache()).put(`/${fileName}`, new Response(blob)),
  delete: async (fileName) => (await openCache()).delete(`/${fileName}`),
};

async function getFreeBytes() {
  const { quota, usage } = await navigator.storage.estimate();
  return quota - usage;
}

export const browserAudioFiles = createStreamingAudioFiles({ blobs: cachedBlobs, getFreeBytes });

/** Returns a URL that an audio element can play, for a stream's URL or a result of `getFileUri`. */
export async function resolveAudioUrl(url) {
  if (!url.startsWith('file:')) return url;
  return URL.createObjectURL((await cachedBlobs.get(url.split('/').pop())) ?? new Blob());
}
