import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DownloadStatus } from '../../components/DownloadStatus';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PrayerRow } from '../../components/PrayerRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionedList } from '../../components/SectionedList';
import { usePrayerLabels } from '../../hooks/usePrayerLabels';
import { formatBytes } from '../../i18n/quantities';
import { selectUsedBytes } from '../../stores/downloadsStore';
import { useDownloads, useLibrary } from '../../stores/hooks';
import { CARD_GAP, COMPACT_MAX_FONT_SCALE } from '../../theme';

function DownloadRow({ prayer, bytes }) {
  const { t } = useTranslation();
  const { title, deityName } = usePrayerLabels(prayer);
  const removeDownloads = useDownloads((state) => state.removeDownloads);
  return (
    <>
      <PrayerRow
        prayer={prayer}
        subtitle={[deityName, formatBytes(bytes || prayer.audioBytes)].filter(Boolean).join(' · ')}
        trailing={null}
        action={
          <IconButton
            icon="trash-can-outline"
            color="onSurfaceVariant"
            label={t('downloads.removeNamed', { title })}
            onPress={() => removeDownloads([prayer.id])}
          />
        }
      />
      <DownloadStatus prayerId={prayer.id} style={styles.status} />
    </>
  );
}

export function DownloadsScreen({ navigation }) {
  const { t } = useTranslation();
  const downloadsByPrayerId = useDownloads((state) => state.downloadsByPrayerId);
  const usedBytes = useDownloads(selectUsedBytes);
  const removeDownloads = useDownloads((state) => state.removeDownloads);
  const prayersById = useLibrary((state) => state.prayersById);
  const [isConfirming, setIsConfirming] = useState(false);
  const prayerIds = Object.keys(downloadsByPrayerId);

  const sections = useMemo(() => {
    const items = Object.values(downloadsByPrayerId)
      .map(({ prayerId, state, bytes }) => ({ id: prayerId, prayer: prayersById.get(prayerId), state, bytes }))
      .filter(({ prayer }) => prayer);
    const savedItems = items.filter(({ state }) => state === 'done');
    return [
      { title: t('downloads.unfinished'), items: items.filter(({ state }) => state !== 'done') },
      { title: t('downloads.total', { count: savedItems.length, size: formatBytes(usedBytes) }), items: savedItems },
    ];
  }, [downloadsByPrayerId, prayersById, usedBytes, t]);

  return (
    <>
      <ScreenHeader hasBackButton title={t('downloads.title')}>
        {prayerIds.length > 0 && (
          <Button
            variant="text"
            label={t('downloads.removeAll')}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ScreenHeader>
      {prayerIds.length > 0 ? (
        <SectionedList
          sections={sections}
          renderRow={({ prayer, bytes }) => <DownloadRow prayer={prayer} bytes={bytes} />}
        />
      ) : (
        <EmptyState
          icon="tray-arrow-down"
          title={t('downloads.empty.title')}
          message={t('downloads.empty.message')}
          action={{ label: t('library.browse'), onPress: () => navigation.popTo('Tabs', { screen: 'Prayers' }) }}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('downloads.removeAllTitle')}
          message={t('downloads.removeAllMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={() => removeDownloads(prayerIds)}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ status: { paddingHorizontal: 14, paddingBottom: CARD_GAP } });
