import { useTranslation } from 'react-i18next';

import { AppDialog } from './AppDialog';

/** Holds a date picker that is a view and has no buttons of its own. */
export function DatePickerDialog({ onConfirm, onDismiss, children }) {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={t('panchang.chooseDate')}
      onDismiss={onDismiss}
      actions={[
        { label: t('common.cancel'), onPress: onDismiss },
        { label: t('panchang.showDate'), onPress: onConfirm },
      ]}
    >
      {children}
    </AppDialog>
  );
}
