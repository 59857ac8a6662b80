import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Chip } from './Chip';

/** A single choice among `options` (`{ value, label }`). It wraps, or scrolls sideways if `isScrollable`. */
export function ChipGroup({ label, options, value, onChange, isScrollable, maxFontSizeMultiplier }) {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, isScrollable ? styles.inset : styles.wrapping]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap', flexShrink: 1 },
  inset: { paddingHorizontal: spacing.md },
  scrollView: { flexGrow: 0, flexShrink: 0 },
});
