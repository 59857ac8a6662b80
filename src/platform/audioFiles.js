import { Directory, DownloadTask, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Files are addressed by name, because the path of the iOS container changes when the app is updated. */
export function createAudioFiles() {
  const directory = new Directory(Paths.document, 'audio');
  const getFile = (fileName) => new File(directory, fileName);
  const getSize = (file) => (file.exists ? file.size : 0);

  return {
    getFreeBytes: async () => Paths.availableDiskSpace,
    getFileUri: (fileName) => getFile(fileName).uri,
    /** Resolves to 0 for a missing file. */
    getFileSize: async (fileName) => getSize(getFile(fileName)),

    async deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },

    /** Continues a partial file where the platform can. Rejects on an HTTP error or a lost connection. */
    async downloadFile({ url, fileName, signal, onProgress }) {
      directory.create({ idempotent: true });
      const file = getFile(fileName);
      const options = { signal, onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes) };
      // Android's resume data is the byte offset. iOS keeps no partial file, and starts again.
      if (Platform.OS === 'android' && getSize(file) > 0) {
        const pauseState = { url, fileUri: file.uri, isDirectory: false, resumeData: String(file.size) };
        await DownloadTask.fromSavable(pauseState, options).resumeAsync();
      } else {
        await new DownloadTask(url, file, options).downloadAsync();
      }
    },
  };
}
