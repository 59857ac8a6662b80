export const fontFamilies = {
  sans: 'Mukta_400Regular',
  sansStrong: 'Mukta_600SemiBold',
  serif: 'NotoSerifDevanagari_400Regular',
  serifStrong: 'NotoSerifDevanagari_600SemiBold',
};

/** Line heights are at least 1.5 times the size, or Devanagari vowel signs are clipped. */
export const typography = {
  display: { fontFamily: fontFamilies.serifStrong, fontSize: 26, lineHeight: 42 },
  title: { fontFamily: fontFamilies.serifStrong, fontSize: 21, lineHeight: 34 },
  heading: { fontFamily: fontFamilies.serifStrong, fontSize: 16, lineHeight: 26 },
  verse: { fontFamily: fontFamilies.serif, fontSize: 21, lineHeight: 38 },
  quote: { fontFamily: fontFamilies.serif, fontSize: 18, lineHeight: 32 },
  quoteSmall: { fontFamily: fontFamilies.serif, fontSize: 14, lineHeight: 23 },
  body: { fontFamily: fontFamilies.sans, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.sansStrong, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fontFamilies.sansStrong, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.sans, fontSize: 14, lineHeight: 21 },
  small: { fontFamily: fontFamilies.sans, fontSize: 12, lineHeight: 18 },
};

/** Cap on the system text scale inside grids and bars whose cells cannot grow. */
export const COMPACT_MAX_FONT_SCALE = 1.2;
