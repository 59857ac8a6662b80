const FIELDS_BY_SCRIPT = {
  hindi: { title: 'titleHi', text: 'textHi' },
  roman: { title: 'titleRoman', text: 'textRoman' },
  english: { title: 'titleEn', text: 'textEn' },
};

/** In order of fallback. */
export const SCRIPTS = Object.keys(FIELDS_BY_SCRIPT);

export const getPrayerTitle = (prayer, script) => prayer[FIELDS_BY_SCRIPT[script].title];

export const getPrayerText = (prayer, script) => prayer[FIELDS_BY_SCRIPT[script].text];

export const listAvailableScripts = (prayer) => SCRIPTS.filter((script) => getPrayerText(prayer, script));

/** Returns `script` if the prayer has a text in it, and otherwise the first script that it has. */
export const resolveScript = (prayer, script) =>
  getPrayerText(prayer, script) ? script : listAvailableScripts(prayer)[0];
