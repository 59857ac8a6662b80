export const fontFamilies = {
  sans: 'Mukta_400Regular',
  sansStrong: 'Mukta_600SemiBold',
  serif: 'NotoSerifDevanagari_400Regular',
  serifStrong: 'NotoSerifDevanagari_600SemiBold',
};

/**
 * Line heights are at least 1.5 times the size, or Devanagari vowel signs are clipped. The serif reserves much of its
 * line for conjuncts below the baseline, so `top` centres its titles against icons and other text.
 */
export const typography = {
  display: { fontFamily: fontFamilies.serifStrong, fontSize: 26, lineHeight: 42, top: 4 },
  title: { fontFamily: fontFamilies.serifStrong, fontSize: 21, lineHeight: 34, top: 3 },
  heading: { fontFamily: fontFamilies.serifStrong, fontSize: 16, lineHeight: 26, top: 2 },
  verse: { fontFamily: fontFamilies.serif, fontSize: 21, lineHeight: 38 },
  quote: { fontFamily: fontFamilies.serif, fontSize: 18, lineHeight: 32 },
  quoteSmall: { fontFamily: fontFamilies.serif, fontSize: 14, lineHeight: 23 },
  body: { fontFamily: fontFamilies.sans, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.sansStrong, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fontFamilies.sansStrong, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.sans, fontSize: 14, lineHeight: 21 },
  small: { fontFamily: fontFamilies.sans, fontSize: 12, lineHeight: 18 },
};

/** Caps on the system text scale. As on both platforms, large type grows less; other variants grow without limit. */
export const MAX_FONT_SCALES = { display: 1.3, title: 1.3, quote: 1.6, quoteSmall: 1.8 };

/** Cap on the system text scale inside grids and bars whose cells cannot grow. */
export const COMPACT_MAX_FONT_SCALE = 1.2;

export const scaleTextStyle = ({ fontSize, lineHeight }, scale) => ({
  fontSize: Math.round(fontSize * scale),
  lineHeight: Math.round(lineHeight * scale),
});
