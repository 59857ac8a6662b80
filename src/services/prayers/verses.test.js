import { getFirstLine, listVerses } from './verses';

const prayer = {
  textHi: '[दोहा]\nएक\nदो॥\n\nतीन ॥१२॥\nटेक॥',
  textRoman: '[Doha]\nEk\nDo\n\nTeen\nTek',
  textEn: '[Doha]\nOne, two.\n\nThree.',
};

test('a bracketed first line is a heading', () => {
  expect(listVerses(prayer, 'hindi')[0]).toMatchObject({ heading: 'दोहा', lines: ['एक', 'दो॥'], number: null });
});

test('the lines after the verse number are the refrain', () => {
  expect(listVerses(prayer, 'hindi')[1]).toMatchObject({ lines: ['तीन'], number: '१२', refrainLines: ['टेक॥'] });
});

test('Roman takes its number and refrain from the Hindi', () => {
  expect(listVerses(prayer, 'roman')[1]).toMatchObject({ lines: ['Teen'], number: '12', refrainLines: ['Tek'] });
});

test('the meaning is the English verse without its heading', () => {
  expect(listVerses(prayer, 'roman').map(({ meaning }) => meaning)).toEqual(['One, two.', 'Three.']);
});

test('a translation with another verse count is not paired with the verses', () => {
  expect(listVerses({ ...prayer, textEn: 'All of it.' }, 'hindi')[0].meaning).toBeNull();
});

test('a prayer without Hindi falls back to the script that it has', () => {
  expect(listVerses({ textEn: 'Peace.' }, 'hindi')[0].lines).toEqual(['Peace.']);
});

test('Windows line endings separate verses too', () => {
  expect(listVerses({ textHi: 'एक\r\nदो\r\n\r\nतीन' }, 'hindi').map(({ lines }) => lines)).toEqual([
    ['एक', 'दो'],
    ['तीन'],
  ]);
});

test('the first line skips a heading', () => {
  expect(getFirstLine(prayer.textRoman)).toBe('Ek');
});
