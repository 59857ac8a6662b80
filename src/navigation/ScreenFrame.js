import { useRoute } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../components/EmptyState';
import { MiniPlayer } from '../components/MiniPlayer';
import { NoticeBar } from '../components/NoticeBar';
import { ScreenHeader } from '../components/ScreenHeader';
import { useLifecycle } from '../stores/hooks';
import { useTheme } from '../theme';

/** These show at once. The others wait for the stored data, which is noticeable only when a link starts the app. */
const SCREENS_WITHOUT_LIBRARY = ['Onboarding', 'Home', 'Panchang', 'Festivals', 'CityPicker'];

function ScreenLoading({ hasBackButton }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <ScreenHeader hasBackButton={hasBackButton} />
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} style={styles.fill} />
    </>
  );
}

function ScreenFailure({ hasBackButton, onRetry }) {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader hasBackButton={hasBackButton} />
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.screenFailure.title')}
        message={t('common.screenFailure.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </>
  );
}

/** Gives a screen its loading state, its own error boundary and the notice bar. */
export function ScreenFrame({ hasBackButton, children }) {
  const route = useRoute();
  const isReady = useLifecycle((state) => state.status === 'ready') || SCREENS_WITHOUT_LIBRARY.includes(route.name);
  return (
    <View style={styles.fill}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <ScreenFailure hasBackButton={hasBackButton} onRetry={resetErrorBoundary} />
        )}
      >
        {isReady ? children : <ScreenLoading hasBackButton={hasBackButton} />}
      </ErrorBoundary>
      <NoticeBar />
    </View>
  );
}

/** The frame of a screen without the tab bar, which keeps it clear of the keyboard and the home bar. */
export function StackScreenFrame({ hasBackButton = true, hasMiniPlayer, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { marginBottom: bottom }]}>
      <ScreenFrame hasBackButton={hasBackButton}>{children}</ScreenFrame>
      {hasMiniPlayer && <MiniPlayer />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
