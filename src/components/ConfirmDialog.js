import { useTranslation } from 'react-i18next';

import { AppDialog } from './AppDialog';

/** Asks before a destructive action. Either answer calls `onDismiss`. */
export function ConfirmDialog({ title, message, confirmLabel, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  function handleConfirm() {
    onDismiss();
    onConfirm();
  }
  return (
    <AppDialog
      title={title}
      message={message}
      onDismiss={onDismiss}
      actions={[
        { label: t('common.cancel'), onPress: onDismiss },
        { label: confirmLabel, variant: 'destructive', onPress: handleConfirm },
      ]}
    />
  );
}
