import { CATEGORIES } from '../prayers/categories';
import { splitWords } from './phoneticKey';
import { createSearchIndex, searchIndex } from './searchIndex';

const KEYWORDS_BY_CATEGORY = {
  aarti: ['Aartis', 'आरतियाँ'],
  chalisa: ['Chalisas'],
  mantra: ['Mantras', 'Shlokas'],
  bhajan: ['Bhajans'],
  stotram: ['Stotrams', 'Stotras', 'Stuti'],
};

/** Honorifics and fillers that people add to a title. */
const OPTIONAL_WORDS = new Set(
  splitWords(`
    shri shree sri sree lord god goddess bhagwan bhagavan ji ki ka ke of the in hindi english sanskrit lyrics prayer
    prayers path paath jaap jap श्री भगवान जी की का के पाठ जाप प्रार्थना
  `),
);

const indexesByPrayerList = new WeakMap();

function createPrayerIndex(prayers, deitiesById) {
  // Equally good matches keep the order of the index.
  const prayersByCategory = CATEGORIES.flatMap((category) => prayers.filter((prayer) => prayer.category === category));
  return createSearchIndex(prayersByCategory, (prayer) => {
    const deity = deitiesById.get(prayer.deityId);
    return {
      names: [prayer.titleEn, prayer.titleRoman, prayer.titleHi],
      keywords: [
        ...prayer.alternativeTitles,
        prayer.firstLineRoman ?? '',
        prayer.firstLineHi ?? '',
        ...KEYWORDS_BY_CATEGORY[prayer.category],
        ...(deity ? [deity.nameEn, deity.nameHi, ...deity.aliases] : []),
      ],
    };
  });
}

/** Builds the index once for each `prayers` array; a catalog update replaces that array. */
export function getPrayerIndex(prayers, deitiesById) {
  if (!indexesByPrayerList.has(prayers)) indexesByPrayerList.set(prayers, createPrayerIndex(prayers, deitiesById));
  return indexesByPrayerList.get(prayers);
}

/** Returns `[{ category, prayers }]`, with the category of the best match first. */
export function searchPrayers(index, query) {
  const sections = new Map();
  for (const prayer of searchIndex(index, query, OPTIONAL_WORDS)) {
    if (!sections.has(prayer.category)) sections.set(prayer.category, { category: prayer.category, prayers: [] });
    sections.get(prayer.category).prayers.push(prayer);
  }
  return [...sections.values()];
}
