import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCatalogUpdate, useLibrary } from '../../stores/hooks';
import { useTheme } from '../../theme';

const SUCCESS_ICON = { name: 'check-circle', color: 'auspicious' };
const RESULT_ICONS = {
  added: SUCCESS_ICON,
  updated: SUCCESS_ICON,
  upToDate: SUCCESS_ICON,
  offline: { name: 'cloud-off-outline', color: 'inauspicious' },
  failed: { name: 'alert-circle-outline', color: 'inauspicious' },
};

export function CatalogCheckRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, addedCount, checkNow, clearResult } = useCatalogUpdate((state) => state);
  const prayerCount = useLibrary((state) => state.prayers.length);
  const isChecking = status === 'checking';
  const message = t(`catalogUpdate.${status}`, { count: status === 'added' ? addedCount : prayerCount });
  useAnnouncement(status !== 'idle' && message);
  useEffect(() => clearResult, [clearResult]);
  return (
    <ListRow
      aria-live="polite"
      aria-busy={isChecking}
      icon="cloud-sync-outline"
      title={t('catalogUpdate.check')}
      subtitle={message}
      trailing={
        isChecking ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          RESULT_ICONS[status] && <Icon {...RESULT_ICONS[status]} />
        )
      }
      onPress={() => isChecking || checkNow()}
    />
  );
}
