import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A message that stays in the page. `children` is an optional control after it. */
export function InlineNotice({ icon = 'information-outline', message, isError, children }) {
  const styles = useStyles();
  useAnnouncement(isError && message);
  return (
    <View aria-live="polite" style={[styles.notice, isError && styles.error]}>
      <Icon name={icon} size={20} color={isError ? 'inauspicious' : 'primary'} />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceVariant,
  },
  error: { backgroundColor: colors.inauspiciousContainer },
  message: { flex: 1, minWidth: '50%', paddingVertical: 10 },
}));
