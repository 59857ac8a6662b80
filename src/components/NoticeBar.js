import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useNotice } from '../stores/hooks';
import { radii } from '../theme';
import { AppText } from './AppText';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

export function NoticeBar() {
  const { t } = useTranslation();
  const notice = useNotice((state) => state.notice);
  const dismissNotice = useNotice((state) => state.dismissNotice);
  const isFocused = useIsFocused();
  const message = notice && isFocused ? t(notice.messageKey, notice.values) : null;
  useAnnouncement(message);
  if (!message) return null;

  const { id, action } = notice;
  return (
    <Snackbar
      key={id}
      visible
      onDismiss={dismissNotice}
      duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      action={action && { label: t(action.labelKey), onPress: action.onPress, contentStyle: styles.action }}
      wrapperStyle={styles.wrapper}
      style={styles.bar}
    >
      <AppText color="inverseOnSurface">{message}</AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // The screen's frame has already applied the bottom inset.
  wrapper: { paddingBottom: 0 },
  bar: { borderRadius: radii.md },
  action: { minHeight: 48 },
});
