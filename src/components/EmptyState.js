import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { LotusMedallion } from './artwork/LotusMedallion';
import { Button } from './Button';
import { Icon } from './Icon';
import { ScrollPage } from './ScrollPage';

/** An empty or failed screen body: an `icon` or the app's mark, what happened, and the next `action`. */
export function EmptyState({ icon, title, message, action, children }) {
  const styles = useStyles();
  return (
    <ScrollPage contentStyle={styles.content}>
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={40} color="primary" />
        </View>
      ) : (
        <LotusMedallion size={132} />
      )}
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} />}
      {children}
    </ScrollPage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, paddingTop: spacing.md },
  iconCircle: {
    padding: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  title: { alignSelf: 'stretch', marginTop: spacing.sm },
  message: { paddingHorizontal: spacing.md, marginBottom: spacing.sm },
}));
