import { pronounceVerse } from './pronounceVerse';
import { computeHash } from './recitationCache';
import { renderInChildProcess } from './renderInChildProcess';

const VERSES = ['ॐ भूर्भुवः स्वः।', 'भर्गो देवस्य धीमहि ॥१॥'].map((text) => pronounceVerse(text, 'sa'));

// content/recitations.json relies on this. After an intended change, increment SETTINGS.revision and update the values.
test('the same verses always give the same bytes and timings', async () => {
  const { mp3, ...timing } = await renderInChildProcess(VERSES);

  expect({ contentHash: computeHash(mp3), ...timing }).toEqual({
    contentHash: '282f0a66b383',
    durationSec: 8,
    verseStartsSec: [0.35, 3.97],
  });
});

test('a phoneme that eSpeak does not speak is an error', async () => {
  const words = [[{ symbol: 'a:', isVowel: true }, { symbol: '_' }]];

  await expect(renderInChildProcess([[{ words, pauseType: 'verse' }]])).rejects.toThrow(
    'expected 2 phonemes from eSpeak',
  );
});

test('aborting ends the process', async () => {
  await expect(renderInChildProcess(VERSES, AbortSignal.abort())).rejects.toThrow('aborted');
});
