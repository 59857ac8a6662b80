import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pronounceVerse } from './pronounceVerse';
import { getRecitation } from './recitationCache';
import { renderInChildProcess } from './renderInChildProcess';

jest.mock('./renderInChildProcess');

let cacheDirectory;

const getRamRecitation = () => getRecitation([pronounceVerse('राम', 'hi')], { cacheDirectory });

beforeEach(() => {
  cacheDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'recitations-'));
  renderInChildProcess.mockClear();
});

afterEach(() => fs.rmSync(cacheDirectory, { recursive: true }));

test('a second call reads the cache', async () => {
  await getRamRecitation();

  const recitation = await getRamRecitation();

  expect(recitation).toEqual({ mp3: Buffer.from('verse'), durationSec: 10, verseStartsSec: [0] });
  expect(renderInChildProcess).toHaveBeenCalledTimes(1);
});

test('concurrent calls share one rendering', async () => {
  await Promise.all([getRamRecitation(), getRamRecitation()]);

  expect(renderInChildProcess).toHaveBeenCalledTimes(1);
});

test('a failed rendering is retried by the next call', async () => {
  renderInChildProcess.mockRejectedValueOnce(new Error('aborted'));
  await expect(getRamRecitation()).rejects.toThrow('aborted');

  expect((await getRamRecitation()).durationSec).toBe(10);
});
