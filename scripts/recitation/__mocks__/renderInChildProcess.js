import { jest } from '@jest/globals';

/** Replaces synthesis in the content tests: every verse lasts 10 seconds and adds "verse" to the file. */
export const renderInChildProcess = jest.fn(async (verses) => ({
  mp3: Buffer.from('verse'.repeat(verses.length)),
  durationSec: verses.length * 10,
  verseStartsSec: verses.map((_, index) => index * 10),
}));
