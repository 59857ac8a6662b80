import { rejectOnAbort, waitForDelay, waitUntilOnline } from '../abortable';

/** One delay before each of the three retries; an attempt without progress for `stallTimeoutMs` has failed. */
const DEFAULT_TIMING = { retryDelaysMs: [1000, 3000, 6000], stallTimeoutMs: 30_000 };

async function downloadUntilStalled(audioFiles, { url, fileName, signal, onProgress }, stallTimeoutMs) {
  const attempt = new AbortController();
  const abortAttempt = () => attempt.abort();
  let stallTimer = setTimeout(abortAttempt, stallTimeoutMs);
  function handleProgress(bytesWritten, totalBytes) {
    if (attempt.signal.aborted) return;
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortAttempt, stallTimeoutMs);
    onProgress(bytesWritten, totalBytes);
  }
  try {
    const download = audioFiles.downloadFile({ url, fileName, signal: attempt.signal, onProgress: handleProgress });
    await rejectOnAbort(rejectOnAbort(download, attempt.signal), signal);
  } finally {
    clearTimeout(stallTimer);
    abortAttempt();
  }
}

/** A partial file stays for the next attempt to resume; a finished one of the wrong size is deleted. */
async function attemptTransfer(audioFiles, request, stallTimeoutMs) {
  const { url, fileName, expectedBytes } = request;
  const storedBytes = await audioFiles.getFileSize(fileName);
  if (expectedBytes > 0 && storedBytes === expectedBytes) return storedBytes;
  if (storedBytes > expectedBytes) await audioFiles.deleteFile(fileName);

  await downloadUntilStalled(audioFiles, request, stallTimeoutMs);
  const bytes = await audioFiles.getFileSize(fileName);
  if (expectedBytes > 0 ? bytes === expectedBytes : bytes > 0) return bytes;
  await audioFiles.deleteFile(fileName);
  throw new Error(`GET ${url} gave ${bytes} bytes, expectedBytes=${expectedBytes}`);
}

/**
 * Downloads `request.url` to `request.fileName` and resolves to the size of the complete file. `expectedBytes` is 0
 * when the catalog gives no size. Time offline uses no retry. Rejects after the last retry, or when `signal` aborts.
 */
export async function transferFile({ audioFiles, network, timing = DEFAULT_TIMING }, request) {
  for (let retryIndex = 0; ; retryIndex++) {
    await waitUntilOnline(network, request.signal);
    try {
      return await attemptTransfer(audioFiles, request, timing.stallTimeoutMs);
    } catch (error) {
      if (request.signal.aborted || retryIndex === timing.retryDelaysMs.length) throw error;
    }
    await waitForDelay(timing.retryDelaysMs[retryIndex], request.signal);
  }
}
