// Values are the phoneme mnemonics of eSpeak NG's Hindi voice (phsource/ph_hindi_base).

/** Aspirates that eSpeak barely distinguishes from the plain stop are written as the stop followed by H. */
// prettier-ignore
export const CONSONANTS = {
  क: ['k'], ख: ['k#'], ग: ['g'], घ: ['g#'], ङ: ['N'],
  च: ['c'], छ: ['c#'], ज: ['J'], झ: ['J#'], ञ: ['n^'],
  ट: ['t.'], ठ: ['t.#'], ड: ['d.'], ढ: ['d.', 'H'], ण: ['n.'],
  त: ['t'], थ: ['t', 'H'], द: ['d'], ध: ['d', 'H'], न: ['n'],
  प: ['p'], फ: ['p#'], ब: ['b'], भ: ['b', 'H'], म: ['m'],
  य: ['j'], र: ['r'], ल: ['l'], ळ: ['l.'], व: ['v'],
  श: ['S'], ष: ['s.'], स: ['s'], ह: ['H'],
};

/** A nukta leaves the sound of any other consonant unchanged. */
export const NUKTA_CONSONANTS = { ड: ['r.'], ढ: ['r.', 'H'], ज: ['z'], फ: ['f'] };

export const INHERENT_VOWEL = { letter: 'अ', sign: null, symbol: 'V', nasalSymbol: 'V~', isLong: false };

/** Vocalic r and l are a consonant (onset) and a vowel. Some languages keep ऐ and औ as diphthongs. */
export const VOWELS = [
  INHERENT_VOWEL,
  { letter: 'आ', sign: 'ा', symbol: 'a:', nasalSymbol: 'a~', isLong: true },
  { letter: 'इ', sign: 'ि', symbol: 'I', nasalSymbol: 'I~', isLong: false },
  { letter: 'ई', sign: 'ी', symbol: 'i:', nasalSymbol: 'i~', isLong: true },
  { letter: 'उ', sign: 'ु', symbol: 'U', nasalSymbol: 'U~', isLong: false },
  { letter: 'ऊ', sign: 'ू', symbol: 'u:', nasalSymbol: 'u~', isLong: true },
  { letter: 'ऋ', sign: 'ृ', symbol: 'I', nasalSymbol: 'I~', isLong: false, onset: 'r' },
  { letter: 'ॠ', sign: 'ॄ', symbol: 'i:', nasalSymbol: 'i~', isLong: true, onset: 'r' },
  { letter: 'ऌ', sign: 'ॢ', symbol: 'I', nasalSymbol: 'I~', isLong: false, onset: 'l' },
  { letter: 'ए', sign: 'े', symbol: 'e:', nasalSymbol: 'e~', isLong: true },
  { letter: 'ऐ', sign: 'ै', symbol: 'E:', nasalSymbol: 'E~', isLong: true, diphthongSymbol: 'aI' },
  { letter: 'ओ', sign: 'ो', symbol: 'o:', nasalSymbol: 'o~', isLong: true },
  { letter: 'औ', sign: 'ौ', symbol: 'O:', nasalSymbol: 'O~', isLong: true, diphthongSymbol: 'aU' },
  { letter: 'ऍ', sign: 'ॅ', symbol: 'E:', nasalSymbol: 'E~', isLong: true },
  { letter: 'ऑ', sign: 'ॉ', symbol: 'O:', nasalSymbol: 'O~', isLong: true },
];

/** Each row of stops, with the nasal of the same place of articulation. */
export const STOP_CLASSES = [
  { letters: [...'कखगघ'], nasalSymbol: 'N' },
  { letters: [...'चछजझ'], nasalSymbol: 'n^' },
  { letters: [...'टठडढ'], nasalSymbol: 'n.' },
  { letters: [...'तथदध'], nasalSymbol: 'n' },
  { letters: [...'पफबभ'], nasalSymbol: 'm' },
];

export const NASAL_SYMBOLS = STOP_CLASSES.map(({ nasalSymbol }) => nasalSymbol);
