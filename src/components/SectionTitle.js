import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

export function SectionTitle({ children }) {
  return (
    <AppText role="heading" variant="label" color="onSurfaceVariant" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: spacing.md, paddingBottom: spacing.sm } });
