import { pronounceWord } from './pronounceWord';

const formatSymbols = (phonemes) => phonemes.map(({ symbol }) => symbol).join(' ');

test.each([
  ['Sanskrit keeps a medial inherent vowel', 'धीमहि', 'sa', 'd H i: m V H I'],
  ['Sanskrit keeps a final inherent vowel', 'राम', 'sa', 'r a: m V'],
  ['Hindi drops a final inherent vowel', 'राम', 'hi', 'r a: m'],
  ['Hindi keeps it after a conjunct', 'सत्य', 'hi', 's V t j V'],
  ['Hindi keeps it in a one-letter word', 'न', 'hi', 'n V'],
  ['a doubled stop is one long stop', 'बुद्धि', 'hi', 'b U d: H I'],
  ['vocalic r is a consonant and a vowel', 'कृपा', 'hi', 'k r I p a:'],
  ['an anusvara takes the class of the next stop', 'संकट', 'hi', 's V N k V t.'],
  ['a final anusvara is m in Sanskrit', 'लम्बितां', 'sa', 'l V m b I t a: m'],
  ['a final anusvara nasalizes the vowel in Hindi', 'में', 'hi', 'm e~'],
  ['a final anusvara after the inherent vowel is m in Hindi', 'स्वयं', 'hi', 's v V j V m'],
  ['an anusvara before a sibilant is n in Hindi', 'हंस', 'hi', 'H V n s'],
  ['a candrabindu nasalizes the vowel', 'महँ', 'awa', 'm V H V~'],
  ['a visarga is h', 'दुःख', 'sa', 'd U H k# V'],
  ['औ is a diphthong in Sanskrit', 'गौरी', 'sa', 'g aU r i:'],
  ['औ is a single vowel in Hindi', 'गौरी', 'hi', 'g O: r i:'],
  ['ऐ is a diphthong before य in Hindi', 'मैया', 'hi', 'm aI j a:'],
  ['ज्ञ is gy in Hindi', 'ज्ञान', 'hi', 'g j a: n'],
  ['ज्ञ is dny in Marathi', 'ज्ञान', 'mr', 'd n j a: n'],
  ['a precomposed nukta letter is a flap', 'ब\u095cा', 'hi', 'b V r. a:'],
  ['candra o is an open o', 'डॉल', 'hi', 'd. O: l'],
  ['ॐ is om', 'ॐ', 'hi', 'o: m'],
])('%s', (_rule, word, language, expectedSymbols) => {
  expect(formatSymbols(pronounceWord(word, language))).toBe(expectedSymbols);
});

test.each([
  ['a long vowel makes a syllable heavy', 'धीमहि', 'sa', [2, 1, 1]],
  ['a following conjunct makes a syllable heavy', 'सत्य', 'sa', [2, 1]],
  ['an aspirate is not a conjunct', 'मधु', 'sa', [1, 1]],
  ['a silent final vowel lengthens the syllable before it', 'सागर', 'hi', [2, 2]],
  ['ॐ is prolonged', 'ॐ', 'sa', [5]],
])('%s', (_rule, word, language, expectedMoraCounts) => {
  expect(pronounceWord(word, language).flatMap(({ moraCount }) => moraCount ?? [])).toEqual(expectedMoraCounts);
});

test.each([
  ['a Latin letter', 'रaम', 'U+0061'],
  ['a vowel sign without a consonant', 'ाम', 'U+093E'],
  ['a vowel sign on an independent vowel', 'अा', 'U+093E'],
  ['an anusvara after a virama', 'म्ं', 'U+0902'],
])('%s is an error', (_fault, word, expectedCodePoint) => {
  expect(() => pronounceWord(word, 'hi')).toThrow(`no pronunciation for ${expectedCodePoint} in the word "${word}"`);
});
