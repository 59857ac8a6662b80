import { pronounceWord } from './pronounceWord';

// Avagraha, Vedic accents and zero-width joiners have no sound of their own.
const SILENT_SIGN_PATTERN = /[ऽ\u0951-\u0954\u200c\u200d]/g;
// A phrase is a run of words, followed by any punctuation and verse numbers.
const PHRASE_PATTERN = /([^,।॥\n०-९]+)([,।॥\n ०-९]*)/g;
const SHORT_VOWEL_SYMBOLS = { aI: 'I', aU: 'U' };

function getPauseType(punctuation) {
  if (/[।॥]/.test(punctuation)) return 'danda';
  return punctuation.includes('\n') ? 'line' : 'comma';
}

/** Before a pause a visarga echoes its vowel: नमः is "namaha" and शान्तिः is "shaantihi". */
function appendVisargaEcho(phonemes) {
  const vowel = phonemes.at(-2);
  const symbol = SHORT_VOWEL_SYMBOLS[vowel.symbol] ?? vowel.symbol;
  return [...phonemes, { symbol, isVowel: true, isLong: false, moraCount: 1 }];
}

function pronounceWords(words, language) {
  return words.map((word, index) => {
    const phonemes = pronounceWord(word, language);
    return index === words.length - 1 && word.endsWith('ः') ? appendVisargaEcho(phonemes) : phonemes;
  });
}

/**
 * Returns the phrases of a verse: { words, pauseType }. Each word is an array of phonemes, and pauseType
 * is the key in SETTINGS.pauseSec of the pause that follows. Verse numbers are not spoken.
 */
export function pronounceVerse(verseText, language) {
  const phrases = [...verseText.replace(SILENT_SIGN_PATTERN, '').matchAll(PHRASE_PATTERN)]
    .map(([, text, punctuation]) => ({
      words: pronounceWords(text.split(/[ -]/).filter(Boolean), language),
      pauseType: getPauseType(punctuation),
    }))
    .filter(({ words }) => words.length > 0);
  if (phrases.length === 0) throw new Error('no word to pronounce');
  phrases.at(-1).pauseType = 'verse';
  return phrases;
}
