import pLimit from 'p-limit';

import { deleteDownloads, listDownloads, saveDownloads } from '../../db/downloadRepository';
import { getCatalogUrl } from '../catalog/catalogUrl';
import { waitUntilOnline } from '../abortable';
import { transferFile } from './transferFile';

const MIN_FREE_BYTES = 50_000_000;
const MAX_PARALLEL_TRANSFERS = 2;

const createQueuedDownload = ({ id, audioPath }) => ({
  prayerId: id,
  audioPath,
  fileName: `${id}.${audioPath.split('/').pop()}`,
  state: 'queued',
  bytes: 0,
});

/** False when the catalog has replaced or dropped the recording that `download` holds. */
export const isCurrentRecording = (download, prayer) =>
  download.audioPath === prayer?.audioPath &&
  (download.state !== 'done' || prayer.audioBytes === 0 || download.bytes === prayer.audioBytes);

/**
 * Keeps the download records, the audio files and the running transfers in agreement.
 * It reports through `onChange(downloadsByPrayerId)`, `onProgress(prayerId, fraction)` and `onLowStorage()`.
 */
export function createDownloadManager({ config, database, audioFiles, network, timing, listeners }) {
  const { onChange, onProgress, onLowStorage } = listeners;
  const runExclusive = pLimit(1);
  const runTransfer = pLimit(MAX_PARALLEL_TRANSFERS);
  const downloads = new Map();
  const controllers = new Map();

  const publishDownloads = () => onChange(Object.fromEntries(downloads));

  async function storeDownloads(records) {
    await saveDownloads(database, records, Date.now());
    records.forEach((record) => downloads.set(record.prayerId, record));
    publishDownloads();
  }

  async function checkFreeSpace() {
    const hasSpace = (await audioFiles.getFreeBytes()) >= MIN_FREE_BYTES;
    if (!hasSpace) onLowStorage();
    return hasSpace;
  }

  async function runDownload(download, prayer, signal) {
    const storeState = (changes) => runExclusive(() => signal.aborted || storeDownloads([{ ...download, ...changes }]));
    try {
      await waitUntilOnline(network, signal);
      if (signal.aborted) return;
      if (!(await checkFreeSpace())) throw new Error(`Free space is under MIN_FREE_BYTES=${MIN_FREE_BYTES}`);
      await storeState({ state: 'downloading' });
      const request = {
        url: getCatalogUrl(config, download.audioPath),
        fileName: download.fileName,
        expectedBytes: prayer.audioBytes,
        signal,
        onProgress: (bytesWritten, totalBytes) =>
          onProgress(prayer.id, Math.min(1, bytesWritten / Math.max(prayer.audioBytes, totalBytes, 1))),
      };
      await storeState({ state: 'done', bytes: await transferFile({ audioFiles, network, timing }, request) });
    } catch {
      if (signal.aborted) return;
      // Shown even if the record cannot be written, as when the disk is full.
      downloads.set(prayer.id, { ...download, state: 'failed' });
      publishDownloads();
      await storeState({ state: 'failed' }).catch(console.error);
    }
  }

  async function enqueueDownloads(prayers) {
    const records = prayers.map(createQueuedDownload);
    await storeDownloads(records);
    prayers.forEach((prayer, index) => {
      const controller = new AbortController();
      controllers.set(prayer.id, controller);
      onProgress(prayer.id, 0);
      runTransfer(() => runDownload(records[index], prayer, controller.signal));
    });
  }

  async function discardDownloads(prayerIds) {
    const records = prayerIds.map((prayerId) => downloads.get(prayerId)).filter(Boolean);
    await deleteDownloads(database, prayerIds);
    for (const { prayerId } of records) {
      controllers.get(prayerId)?.abort();
      controllers.delete(prayerId);
      downloads.delete(prayerId);
    }
    publishDownloads();
    await Promise.all(records.map(({ fileName }) => audioFiles.deleteFile(fileName)));
  }

  /** Downloads a changed recording again, and drops the download of a prayer that has lost its audio. */
  async function replaceStaleDownloads(prayersById) {
    const staleIds = [...downloads.keys()].filter((id) => !isCurrentRecording(downloads.get(id), prayersById.get(id)));
    await discardDownloads(staleIds);
    await enqueueDownloads(staleIds.map((id) => prayersById.get(id)).filter((prayer) => prayer?.audioPath));
  }

  async function restoreDownloads(prayersById) {
    const missingIds = [];
    for (const record of await listDownloads(database)) {
      downloads.set(record.prayerId, record);
      const isMissing = record.state === 'done' && (await audioFiles.getFileSize(record.fileName)) !== record.bytes;
      if (isMissing) missingIds.push(record.prayerId);
    }
    await discardDownloads(missingIds);
    await replaceStaleDownloads(prayersById);
    const interrupted = [...downloads.values()].filter(
      ({ prayerId, state }) => (state === 'queued' || state === 'downloading') && !controllers.has(prayerId),
    );
    await enqueueDownloads(interrupted.map(({ prayerId }) => prayersById.get(prayerId)));
  }

  async function startDownloads(prayers) {
    const isNeeded = ({ id, audioPath }) => audioPath && (!downloads.has(id) || downloads.get(id).state === 'failed');
    const neededPrayers = prayers.filter(isNeeded);
    if (neededPrayers.length === 0 || !(await checkFreeSpace())) return 0;
    await enqueueDownloads(neededPrayers);
    return neededPrayers.length;
  }

  return {
    /** Reads the stored records, forgets missing files and continues interrupted transfers. */
    restore: (prayersById) => runExclusive(restoreDownloads, prayersById),
    applyCatalog: (prayersById) => runExclusive(replaceStaleDownloads, prayersById),
    /** Queues each prayer that has no download or a failed one, and resolves to their count. */
    start: (prayers) => runExclusive(startDownloads, prayers),
    remove: (prayerIds) => runExclusive(discardDownloads, prayerIds),
  };
}
