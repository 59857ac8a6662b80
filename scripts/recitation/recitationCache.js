import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { renderInChildProcess } from './renderInChildProcess';
import { SETTINGS } from './settings';

const HASH_LENGTH = 12;

const pendingRenderings = new Map();

export const computeHash = (data) => createHash('sha256').update(data).digest('hex').slice(0, HASH_LENGTH);

/** Identifies a recitation by its pronunciation and the synthesis settings. */
export const computeRecitationKey = (verses) => computeHash(JSON.stringify([SETTINGS, verses]));

/** Parallel test processes share the cache, so a file must never be visible half written. */
function writeFileAtomically(filePath, data) {
  const temporaryPath = `${filePath}.${randomUUID()}`;
  fs.writeFileSync(temporaryPath, data);
  fs.renameSync(temporaryPath, filePath);
}

async function renderToCache(verses, { mp3Path, timingPath }, signal) {
  const { mp3, ...timing } = await renderInChildProcess(verses, signal);
  fs.mkdirSync(path.dirname(mp3Path), { recursive: true });
  writeFileAtomically(mp3Path, mp3);
  writeFileAtomically(timingPath, JSON.stringify(timing));
}

/** Concurrent calls for the same files share one rendering. */
function renderOnce(verses, paths, signal) {
  if (!pendingRenderings.has(paths.mp3Path)) {
    const rendering = renderToCache(verses, paths, signal).finally(() => pendingRenderings.delete(paths.mp3Path));
    pendingRenderings.set(paths.mp3Path, rendering);
  }
  return pendingRenderings.get(paths.mp3Path);
}

/** Returns { mp3, durationSec, verseStartsSec } from cacheDirectory, rendering it on the first call. */
export async function getRecitation(verses, { cacheDirectory, signal }) {
  const basePath = path.join(cacheDirectory, computeRecitationKey(verses));
  const mp3Path = `${basePath}.mp3`;
  const timingPath = `${basePath}.json`;
  if (!fs.existsSync(mp3Path) || !fs.existsSync(timingPath)) await renderOnce(verses, { mp3Path, timingPath }, signal);
  return { mp3: fs.readFileSync(mp3Path), ...JSON.parse(fs.readFileSync(timingPath, 'utf8')) };
}
