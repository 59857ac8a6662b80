import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { CellText } from './DayCell';

export const Legend = ({ children }) => <View style={styles.legend}>{children}</View>;

export function LegendItem({ label, children }) {
  return (
    <View style={styles.item}>
      {children}
      <CellText variant="small" color="onSurfaceVariant" align="center">
        {label}
      </CellText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 14, paddingTop: spacing.sm },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 2 },
});
