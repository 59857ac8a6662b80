import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { createThemedStyles, radii } from '../../theme';

export function NowBadge() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="small" color="onPrimary">
        {t('panchang.now')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { paddingHorizontal: 7, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
