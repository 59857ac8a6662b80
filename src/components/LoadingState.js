import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../theme';

/** A screen body while the library opens, which is seen only when a link starts the app. */
export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} style={styles.body} />;
}

const styles = StyleSheet.create({ body: { flex: 1 } });
