import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { SkyScene } from './artwork/SkyScene';
import { getSkyPalette } from './artwork/skyPalettes';

/** Width of the corner that holds the sun and the tallest temple, which text must not cover. */
const SKYLINE_CLEARANCE = 80;

/** The illustrated top of a card. `details` are lines under the title; `children` follow them. */
export function SkyBand({ period, leading, overline, title, details, children }) {
  const { dark } = useTheme();
  const { textColor, secondaryTextColor } = getSkyPalette(period, dark);
  const secondaryProps = {
    variant: 'caption',
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
    style: { color: secondaryTextColor },
  };
  return (
    <View style={styles.band}>
      <SkyScene period={period} isDark={dark} />
      {leading}
      <View style={styles.texts}>
        {Boolean(overline) && <AppText {...secondaryProps}>{overline}</AppText>}
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={{ color: textColor }}
        >
          {title}
        </AppText>
        <View style={styles.details}>
          {details.filter(Boolean).map((detail) => (
            <AppText key={detail} {...secondaryProps}>
              {detail}
            </AppText>
          ))}
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', gap: 12, padding: spacing.md, paddingTop: 14 },
  texts: { flex: 1 },
  details: { minHeight: 54, marginRight: SKYLINE_CLEARANCE, alignItems: 'flex-start' },
});
