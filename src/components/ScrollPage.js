import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';

/** The scrolling body of a screen, with the page margins. */
export function ScrollPage({ contentStyle, ...scrollViewProps }) {
  return (
    <ScrollView
      contentContainerStyle={[styles.content, contentStyle]}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
});
