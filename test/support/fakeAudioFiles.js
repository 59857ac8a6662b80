import catalog from '../../src/data/catalog.json';

/** Audio files without a network: a download of a bundled recording completes at once with its catalog size. */
export function createFakeAudioFiles() {
  const sizesByFileName = new Map();
  return {
    sizesByFileName,
    getFreeBytes: async () => 1_000_000_000,
    getFileUri: (fileName) => `file:///audio/${fileName}`,
    getFileSize: async (fileName) => sizesByFileName.get(fileName) ?? 0,
    deleteFile: async (fileName) => void sizesByFileName.delete(fileName),
    async downloadFile({ url, fileName }) {
      sizesByFileName.set(fileName, catalog.prayers.find(({ audioPath }) => url.endsWith(audioPath)).audioBytes);
    },
  };
}
