import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadButton } from '../../components/DownloadButton';
import { FontScaleButtons } from '../../components/FontScaleButtons';
import { IconButton } from '../../components/IconButton';
import { NotFound } from '../../components/NotFound';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePrayer } from '../../hooks/usePrayer';
import { useLibrary } from '../../stores/hooks';
import { AddToCollectionSheet } from './AddToCollectionSheet';
import { PrayerText } from './PrayerText';
import { useFollowQueue } from './useFollowQueue';

function KeepAwake() {
  // Android rejects the release when the activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function ReaderScreen({ navigation, route }) {
  const { prayerId } = route.params;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isInLibrary = useLibrary((state) => state.prayersById.has(prayerId));
  const recordOpening = useLibrary((state) => state.recordOpening);
  const prayer = usePrayer(prayerId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useFollowQueue(navigation, prayerId);

  useEffect(() => {
    if (isInLibrary) recordOpening(prayerId);
  }, [isInLibrary, prayerId, recordOpening]);

  if (!isInLibrary) return <NotFound subject="prayer" />;
  return (
    <>
      {isFocused && <KeepAwake />}
      <ScreenHeader hasBackButton>
        <FontScaleButtons />
        <IconButton
          icon="playlist-plus"
          label={t('collections.addTo')}
          disabled={!prayer}
          onPress={() => setIsSheetOpen(true)}
        />
        {prayer?.audioPath && <DownloadButton prayerId={prayerId} />}
      </ScreenHeader>
      {prayer && <PrayerText key={prayerId} prayer={prayer} />}
      {isSheetOpen && <AddToCollectionSheet prayerId={prayerId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
