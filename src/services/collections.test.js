import { findNameError, insertPrayerId } from './collections';

const collections = [{ id: 'first', name: 'Café Morning' }];

test.each([
  ['', 'empty'],
  [' \t\u200b', 'empty'],
  ['a'.repeat(41), 'tooLong'],
  ['CAFE\u0301   morning ', 'duplicate'],
  [` ${'a'.repeat(40)} `, null],
  ['🪔'.repeat(40), null],
  ['\u200d', 'empty'],
  [`क${'ा'.repeat(500)}`, 'tooLong'],
  ['श्री लक्ष्मी नृसिंह प्रातः स्मरण स्तोत्र संग्रह', null],
  ["'); DROP TABLE collections; --", null],
])('the name %j has the error %s', (name, expectedError) => {
  expect(findNameError(name, collections)).toBe(expectedError);
});

test('a collection can be renamed to its own name in another case', () => {
  expect(findNameError('café morning', collections, 'first')).toBeNull();
});

test('inserting an id that is present moves it', () => {
  expect(insertPrayerId(['a', 'b', 'c'], 'a', 2)).toEqual(['b', 'c', 'a']);
});
