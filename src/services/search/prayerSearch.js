import { CATEGORIES } from '../prayers/categories';
import { createSearchIndex, searchIndex } from './searchIndex';

const KEYWORDS_BY_CATEGORY = {
  aarti: ['Aartis', 'आरतियाँ'],
  chalisa: ['Chalisas'],
  mantra: ['Mantras', 'Shlokas'],
  bhajan: ['Bhajans'],
  stotram: ['Stotrams', 'Stotras', 'Stuti'],
};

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
        prayer.firstLineRoman,
        prayer.firstLineHi,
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
  for (const prayer of searchIndex(index, query)) {
    if (!sections.has(prayer.category)) sections.set(prayer.category, { category: prayer.category, prayers: [] });
    sections.get(prayer.category).prayers.push(prayer);
  }
  return [...sections.values()];
}
