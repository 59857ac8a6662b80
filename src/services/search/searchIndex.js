import { memoizeByKey } from '../../engine/memoizeByKey';
import { splitWords, toPhoneticKey } from './phoneticKey';

export const MAX_QUERY_LENGTH = 100;

/** A shorter key occurs inside too many unrelated words: "Ram" would match every stotram. */
const MIN_INFIX_KEY_LENGTH = 4;

const dropLeadingA = (key) => (key[0] === 'a' ? key.slice(1) : key);

/** Gives the key that the two words have when they are typed without a space. */
function joinKeys(firstKey, secondKey) {
  const suffix = dropLeadingA(secondKey);
  return firstKey + (firstKey.at(-1) === suffix[0] ? suffix.slice(1) : suffix);
}

/** Lists, for each word, the key from that word to the end of the phrase, each after a space. */
function serializeKeys(keys) {
  let joinedKey = '';
  return keys.reduceRight((text, key) => {
    joinedKey = joinKeys(key, joinedKey);
    return ` ${joinedKey}${text}`;
  }, '');
}

/** `getFields(item)` returns `{ names, keywords }`, two lists of phrases. Matches in names rank first. */
export function createSearchIndex(items, getFields) {
  const getKey = memoizeByKey(toPhoneticKey);
  const getWords = memoizeByKey(splitWords);
  const getPhraseKeys = memoizeByKey((phrase) => serializeKeys(getWords(phrase).map(getKey)));
  const serializePhrases = (phrases) => phrases.map(getPhraseKeys).join('');
  const serializeLiterals = (phrases) => phrases.map((phrase) => `| ${getWords(phrase).join(' ')} |`).join('');
  return items.map((item) => {
    const { names, keywords } = getFields(item);
    const nameKeys = serializePhrases(names);
    return {
      item,
      literalNames: serializeLiterals(names),
      literalKeywords: serializeLiterals(keywords),
      nameKeys,
      allKeys: nameKeys + serializePhrases(keywords),
    };
  });
}

const toPattern = (key) => (dropLeadingA(key).length >= MIN_INFIX_KEY_LENGTH ? dropLeadingA(key) : ` ${key}`);

/** The key of "baba" is "b", which would match every word that begins with that letter. */
const isKeyTooVague = (word, key) => key.length === 1 && word.length > 3;

/**
 * Returns the items that match every word of `query` in any order, best match first. `optionalWords` are ignored,
 * unless the query has no others.
 */
export function searchIndex(index, query, optionalWords = new Set()) {
  const typedWords = splitWords(query.trim().slice(0, MAX_QUERY_LENGTH)).filter(toPhoneticKey);
  const requiredWords = typedWords.filter((word) => !optionalWords.has(word));
  const words = requiredWords.length > 0 ? requiredWords : typedWords;
  if (words.length === 0) return [];
  const keys = words.map(toPhoneticKey);

  const literalPrefix = ` ${typedWords.join(' ')}`;
  const wholePhrase = `|${literalPrefix} |`;
  const wordPatterns = words.map((word, wordIndex) =>
    isKeyTooVague(word, keys[wordIndex]) ? word : toPattern(keys[wordIndex]),
  );
  const joinedPattern = toPattern(keys.reduce(joinKeys));
  const isMatch = (text) => text.includes(joinedPattern) || wordPatterns.every((pattern) => text.includes(pattern));

  /**
   * From 0 to 4: a whole name, whole words of one or a whole keyword, the beginning of a word, a name's sound, a
   * keyword's sound. -1 is no match.
   */
  function rankEntry({ literalNames, literalKeywords, nameKeys, allKeys }) {
    if (literalNames.includes(literalPrefix)) {
      if (literalNames.includes(wholePhrase)) return 0;
      return literalNames.includes(`${literalPrefix} `) ? 1 : 2;
    }
    if (!isMatch(allKeys)) return -1;
    if (literalKeywords.includes(wholePhrase)) return 1;
    return isMatch(nameKeys) ? 3 : 4;
  }

  const itemsByRank = [[], [], [], [], []];
  for (const entry of index) itemsByRank[rankEntry(entry)]?.push(entry.item);
  return itemsByRank.flat();
}
