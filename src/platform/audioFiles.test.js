import { DownloadTask, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createAudioFiles } from './audioFiles';

jest.mock('expo-file-system', () => {
  const createTask = () => ({ downloadAsync: jest.fn(), resumeAsync: jest.fn() });
  return {
    Paths: {},
    Directory: jest.fn(() => ({ create: jest.fn() })),
    File: jest.fn(),
    DownloadTask: Object.assign(jest.fn(createTask), { fromSavable: jest.fn(createTask) }),
  };
});

function downloadOver(file) {
  jest.clearAllMocks();
  File.mockReturnValue({ uri: 'file:///a.mp3', ...file });
  return createAudioFiles().downloadFile({ url: 'https://catalog.test/a.mp3', fileName: 'a.mp3' });
}

test('a missing file is downloaded from its start', async () => {
  await downloadOver({ exists: false });
  expect(DownloadTask.mock.results[0].value.downloadAsync).toHaveBeenCalled();
});

test('a partial file is resumed at its size on Android only', async () => {
  await downloadOver({ exists: true, size: 4096 });
  const resumeOffsets = DownloadTask.fromSavable.mock.calls.map(([{ resumeData }]) => resumeData);
  expect(resumeOffsets).toEqual({ android: ['4096'], ios: [] }[Platform.OS]);
});
