import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A label with its value at the right, and an optional `note` under the value. */
export function ValueRow({ label, value, note, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.row}>
      <AppText color="onSurfaceVariant">{label}</AppText>
      <View style={styles.value}>
        <AppText variant="bodyStrong" align="right">
          {value}
        </AppText>
        {Boolean(note) && (
          <AppText variant="caption" color="primary" align="right">
            {note}
          </AppText>
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, paddingHorizontal: 14, paddingVertical: 12 },
  value: { flexGrow: 1, flexShrink: 1 },
});
