import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '../../components/ButtonRow';
import { EmblemHeading } from '../../components/EmblemHeading';
import { useCollectionSummary } from '../../hooks/useCollectionSummary';
import { useDownloads, usePlayback } from '../../stores/hooks';

function useDownloadAllButton(prayers) {
  const { t } = useTranslation();
  const downloadsByPrayerId = useDownloads((state) => state.downloadsByPrayerId);
  const downloadPrayers = useDownloads((state) => state.downloadPrayers);
  const prayerIds = prayers.filter(({ audioPath }) => audioPath).map(({ id }) => id);
  const states = prayerIds.map((prayerId) => downloadsByPrayerId[prayerId]?.state);
  const doneCount = states.filter((state) => state === 'done').length;

  if (prayerIds.length === 0 || states.some((state) => !state || state === 'failed')) {
    return {
      icon: 'tray-arrow-down',
      label: t('collections.downloadAll'),
      disabled: prayerIds.length === 0,
      onPress: () => downloadPrayers(prayerIds),
    };
  }
  return doneCount === prayerIds.length
    ? { icon: 'check-circle', label: t('library.downloaded') }
    : { icon: 'progress-download', label: t('collections.downloadProgress', { doneCount, total: prayerIds.length }) };
}

export function CollectionHeading({ collection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { prayers, hasAudio, description } = useCollectionSummary(collection);
  const playQueue = usePlayback((state) => state.playQueue);
  const downloadAllButton = useDownloadAllButton(prayers);
  return (
    <>
      <EmblemHeading deityId={prayers[0]?.deityId} title={collection.name} details={[description]} />
      <ButtonRow
        buttons={[
          {
            icon: 'play',
            label: t('common.playAll'),
            disabled: !hasAudio,
            onPress: () => playQueue(collection.prayerIds, collection.name),
          },
          { variant: 'outlined', onPress: () => navigation.navigate('Downloads'), ...downloadAllButton },
        ]}
      />
    </>
  );
}
