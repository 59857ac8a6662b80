import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../../components/EmptyState';

export function StartupFailureScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon="database-alert-outline"
        title={t('common.startupFailure.title')}
        message={t('common.startupFailure.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
