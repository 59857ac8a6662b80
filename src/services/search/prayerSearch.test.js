import * as fc from 'fast-check';

import catalog from '../../data/catalog.json';
import { getFirstLine } from '../prayers/verses';
import { getPrayerIndex, searchPrayers } from './prayerSearch';

const prayers = catalog.prayers.map((prayer) => ({
  ...prayer,
  firstLineHi: getFirstLine(prayer.textHi),
  firstLineRoman: getFirstLine(prayer.textRoman),
}));
const index = getPrayerIndex(prayers, new Map(catalog.deities.map((deity) => [deity.id, deity])));

const findIds = (query) => searchPrayers(index, query).flatMap((section) => section.prayers.map(({ id }) => id));

test.each(['shiv', 'siva', 'Śiva', 'शिव', ' SHIVA ', 'mahadev', 'lord shiva'])(
  '"%s" finds the Shiv Aarti and Chalisa',
  (query) => {
    expect(findIds(query)).toEqual(expect.arrayContaining(['shiv-aarti', 'shiv-chalisa']));
  },
);

test.each([
  ['laxmi arti', 'lakshmi-aarti'],
  ['hanumaan chaalisa', 'hanuman-chalisa'],
  ['chalisa hanuman', 'hanuman-chalisa'],
  ['hanumanchalisa', 'hanuman-chalisa'],
  ['हनुमान चालिसा', 'hanuman-chalisa'],
  ['हनुमान chalisa', 'hanuman-chalisa'],
  ['shree ram chalisa', 'ram-chalisa'],
  ['maha mrityunjay', 'mahamrityunjaya-mantra'],
  ['mrityunjaya', 'mahamrityunjaya-mantra'],
  ['aum jay jagdeesh', 'om-jai-jagdish-hare'],
  ['sankat mochan', 'sankatmochan-hanuman-ashtak'],
  ['kṛṣṇa chalisa', 'krishna-chalisa'],
  ['sarasvati arti', 'saraswati-aarti'],
  ['shri ganesh aarti', 'ganesh-aarti'],
  ['श्री गणेश जी की आरती', 'ganesh-aarti'],
  ['hanuman chalisa in hindi', 'hanuman-chalisa'],
  ['shiv tandav strotam', 'shiva-tandava-stotram'],
  ['mahamritunjay jaap', 'mahamrityunjaya-mantra'],
  ['mahamrutyunjay', 'mahamrityunjaya-mantra'],
  ['aditya hrudayam', 'aditya-hridayam'],
  ['krsna chalisa', 'krishna-chalisa'],
  ['om namah shivaya', 'shiva-panchakshara-stotram'],
  ['bajrang ban', 'bajrang-baan'],
  ['jai ambe gauri', 'durga-aarti'],
  ['namami shamishan', 'rudrashtakam'],
  ['श्रीगुरु चरन', 'hanuman-chalisa'],
])('"%s" finds %s first', (query, expectedId) => {
  expect(findIds(query)[0]).toBe(expectedId);
});

test('"ganpati" finds the prayers to Ganesh', () => {
  expect(findIds('ganpati')).toEqual(expect.arrayContaining(['ganesh-aarti', 'ganesh-chalisa', 'vakratunda-mahakaya']));
});

test('both spellings of a nasal find the same prayers', () => {
  expect(findIds('सङ्कट').sort()).toEqual(findIds('संकट').sort());
  expect(findIds('संकट')).toContain('sankatmochan-hanuman-ashtak');
});

test.each([
  ['aarti', 'आरती'],
  ['chalisa', 'चालीसा'],
  ['mantra', 'मंत्र'],
  ['bhajan', 'भजन'],
  ['stotram', 'स्तोत्र'],
])('the category %s is found whole by either name', (category, hindiName) => {
  const expectedIds = prayers.filter((prayer) => prayer.category === category).map(({ id }) => id);
  expect(findIds(category)).toEqual(expect.arrayContaining(expectedIds));
  expect(findIds(hindiName)).toEqual(expect.arrayContaining(expectedIds));
});

test('a short word does not match inside other words', () => {
  expect(findIds('ram')).not.toContain('shiva-tandava-stotram');
});

test.each(['', '   ', '%', '_', '"', "' OR 1=1 --", '🙏', '.*', 'zzzz', 'sai baba'])('"%s" finds nothing', (query) => {
  expect(findIds(query)).toEqual([]);
});

test('every beginning of every title finds its prayer', () => {
  const misses = prayers.flatMap(({ id, titleEn, titleHi }) =>
    [titleEn, titleHi].flatMap((title) =>
      [...title].map((_, length) => title.slice(0, length + 1)).filter((prefix) => !findIds(prefix).includes(id)),
    ),
  );
  expect(misses).toEqual([]);
});

test('any text gives each prayer at most once', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (query) => new Set(findIds(query)).size === findIds(query).length),
    { seed: 1 },
  );
});
