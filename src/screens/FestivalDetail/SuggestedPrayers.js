import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '../../components/ButtonRow';
import { RowGroup } from '../../components/Card';
import { CollectionNameDialog } from '../../components/CollectionNameDialog';
import { PrayerRow } from '../../components/PrayerRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useLibrary, usePlayback } from '../../stores/hooks';

export function SuggestedPrayers({ prayerIds, festivalName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prayersById = useLibrary((state) => state.prayersById);
  const playQueue = usePlayback((state) => state.playQueue);
  const [isNaming, setIsNaming] = useState(false);
  const availableIds = prayerIds.filter((prayerId) => prayersById.has(prayerId));
  if (availableIds.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('festivals.suggestedPrayers')}</SectionTitle>
      <RowGroup>
        {availableIds.map((prayerId) => (
          <PrayerRow key={prayerId} prayer={prayersById.get(prayerId)} />
        ))}
      </RowGroup>
      <ButtonRow
        buttons={[
          { icon: 'play', label: t('common.playAll'), onPress: () => playQueue(availableIds, festivalName) },
          {
            variant: 'outlined',
            icon: 'playlist-plus',
            label: t('festivals.saveAsCollection'),
            onPress: () => setIsNaming(true),
          },
        ]}
      />
      {isNaming && (
        <CollectionNameDialog
          initialName={festivalName}
          prayerIds={availableIds}
          onSaved={({ id }) => navigation.navigate('CollectionDetail', { collectionId: id })}
          onDismiss={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
