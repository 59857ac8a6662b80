import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../components/EmptyState';
import { MiniPlayer } from '../components/MiniPlayer';
import { NoticeBar } from '../components/NoticeBar';
import { ScreenHeader } from '../components/ScreenHeader';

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

/** Gives a screen its own error boundary and the notice bar. */
export function ScreenFrame({ hasBackButton, children }) {
  return (
    <View style={styles.fill}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <ScreenFailure hasBackButton={hasBackButton} onRetry={resetErrorBoundary} />
        )}
      >
        {children}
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
