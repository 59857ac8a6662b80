import { computeSyllableTiming, selectTone } from './prosody';

const listTones = (syllableCount, pauseType) =>
  Array.from({ length: syllableCount }, (_, index) => selectTone(index, syllableCount, pauseType));

test('a phrase before a danda ends in a cadence', () => {
  expect(listTones(5, 'danda')).toEqual(['low', 'middle', 'high', 'low', 'middle']);
});

test('a phrase before a comma stays on the reciting tone', () => {
  expect(listTones(5, 'comma')).toEqual(['low', 'middle', 'middle', 'middle', 'middle']);
});

test('a short phrase has one tone', () => {
  expect(listTones(2, 'verse')).toEqual(['middle', 'middle']);
});

test.each([
  ['a vowel takes what the consonants leave', { moraCount: 2, isLong: true }, 0.1, false, [0.32, 0]],
  ['a short vowel stays short in a heavy syllable', { moraCount: 2, isLong: false }, 0.1, false, [0.17, 0.15]],
  ['a long vowel stays long before many consonants', { moraCount: 2, isLong: true }, 0.4, false, [0.25, 0]],
  ['the last syllable gains a mora', { moraCount: 2, isLong: true }, 0.1, true, [0.53, 0]],
])('%s', (_rule, vowel, consonantSec, isLastSyllable, [vowelSec, spareSec]) => {
  expect(computeSyllableTiming(vowel, { consonantSec, isLastSyllable })).toEqual({
    vowelSec: expect.closeTo(vowelSec),
    spareSec: expect.closeTo(spareSec),
  });
});
