import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';

/** Buttons that share a line, and wrap when their labels need the width. `buttons` are `Button` props. */
export function ButtonRow({ buttons, style }) {
  return (
    <View style={[styles.row, style]}>
      {buttons.map((button) => (
        <Button key={button.label} style={styles.button} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: spacing.md },
  button: { flexGrow: 1, minWidth: '40%' },
});
