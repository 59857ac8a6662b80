function joinVerses(verses, script) {
  if (!verses[0][script]) return null;
  return verses.map((verse) => (verse.heading ? `[${verse.heading[script]}]\n` : '') + verse[script]).join('\n\n');
}

/** Converts a loaded prayer file to a catalog record, without the audio fields and catalogVersion. */
export function createCatalogPrayer(prayer) {
  return {
    id: prayer.id,
    category: prayer.category,
    deityId: prayer.deity,
    language: prayer.language,
    titleHi: prayer.title.hi,
    titleEn: prayer.title.en,
    titleRoman: prayer.title.roman,
    alternativeTitles: prayer.alternativeTitles,
    authorHi: prayer.author?.hi ?? null,
    authorEn: prayer.author?.en ?? null,
    occasionHi: prayer.occasion.hi,
    occasionEn: prayer.occasion.en,
    textHi: joinVerses(prayer.verses, 'hi'),
    textRoman: joinVerses(prayer.verses, 'roman'),
    textEn: joinVerses(prayer.verses, 'en'),
  };
}
