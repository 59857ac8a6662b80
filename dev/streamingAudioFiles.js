/**
 * The audio file adapter on `fetch`, for the browser preview and for tests. It resumes with Range as Android does.
 * `blobs` stores the files: async `get(fileName)`, `set(fileName, blob)` and `delete(fileName)`.
 */
export function createStreamingAudioFiles({ blobs, getFreeBytes }) {
  return {
    getFreeBytes,
    getFileUri: (fileName) => `file:///audio/${fileName}`,
    getFileSize: async (fileName) => (await blobs.get(fileName))?.size ?? 0,
    deleteFile: async (fileName) => void (await blobs.delete(fileName)),

    async downloadFile({ url, fileName, signal, onProgress }) {
      const partialFile = await blobs.get(fileName);
      const response = await fetch(url, { signal, headers: partialFile && { Range: `bytes=${partialFile.size}-` } });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);

      let file = response.status === 206 ? partialFile : new Blob();
      const totalBytes = file.size + Number(response.headers.get('content-length'));
      try {
        for await (const chunk of response.body) {
          file = new Blob([file, chunk], { type: 'audio/mpeg' });
          onProgress(file.size, totalBytes);
        }
      } finally {
        if (!signal.aborted && file.size > 0) await blobs.set(fileName, file);
      }
    },
  };
}
