/** Letters that people confuse share a value. The vowel "a" is absent inside a word: see `toPhoneticKey`. */
const DEVANAGARI_BY_LATIN = {
  a: 'अआ',
  i: 'इईिीऐै',
  u: 'उऊुू',
  e: 'एेॅऍ',
  o: 'ओोऔौऑॉ',
  ri: 'ऋॠृॄ',
  om: 'ॐ',
  k: 'कख',
  g: 'गघ',
  c: 'चछ',
  j: 'जझ',
  t: 'टठतथ',
  d: 'डढदध',
  n: 'ङञणनँं',
  p: 'पफ',
  b: 'बभ',
  m: 'म',
  y: 'य',
  r: 'र',
  l: 'लळ',
  v: 'व',
  s: 'शषस',
  h: 'हः',
};

const LATIN_BY_DEVANAGARI = Object.fromEntries(
  Object.entries(DEVANAGARI_BY_LATIN).flatMap(([latin, letters]) => [...letters].map((letter) => [letter, latin])),
);

const SPELLING_RULES = [
  [/r\u0323/g, 'ri'],
  [/m[\u0323\u0307]/g, 'ं'],
  [/[\u0300-\u036f]/g, ''],
  [/ज्ञ|jn|dny/g, 'gy'],
  [/ं(?=[पफबभमpbm]|$)/g, 'm'],
  [/([kgcjtdpbs])h+/g, '$1'],
  [/[\u0900-\u097f]/g, (letter) => LATIN_BY_DEVANAGARI[letter] ?? ''],
  [/x/g, 'ks'],
  [/f/g, 'p'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/ee|y/g, 'i'],
  [/oo/g, 'u'],
  [/au|ou/g, 'o'],
  [/(?!^)a/g, ''],
  // ऋ is written ri, ru or r: Krishna, Krushna, Krsna.
  [/([^eiou])r[iu]/g, '$1r'],
  [/iu/g, 'u'],
  [/strotr?/g, 'stotr'],
  [/(.)\1/g, '$1'],
];

/** Splits on everything but Latin and Devanagari letters, digits and their marks. Apostrophes and joiners vanish. */
export const splitWords = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/['’ऽ\u200c\u200d]/g, '')
    .match(/[a-z0-9\u0300-\u036f\u0900-\u0963]+/g) ?? [];

/**
 * Reduces a word from `splitWords` to a key that its usual spellings share: "shiv", "Śiva" and "शिव" give "siv".
 * Every "a" but a leading one is dropped, because writers disagree on it most (Ganpati, Ganapati, Hanumaan).
 */
export const toPhoneticKey = (word) =>
  SPELLING_RULES.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), word);
