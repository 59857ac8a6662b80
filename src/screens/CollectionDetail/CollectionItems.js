import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { AppText } from '../../components/AppText';
import { useCollections } from '../../stores/hooks';
import { spacing } from '../../theme';
import { CollectionHeading } from './CollectionHeading';
import { CollectionItem } from './CollectionItem';

/** The list's pan gesture lets scrolling and swiping start first, until a row is picked up. */
const ACTIVATION_DISTANCES = { idle: 20, dragging: 1 };

export function CollectionItems({ collection }) {
  const { t } = useTranslation();
  const movePrayer = useCollections((state) => state.movePrayer);
  const { id: collectionId, prayerIds } = collection;
  const [dragState, setDragState] = useState('idle');

  function finishDrag({ from, to }) {
    setDragState('idle');
    if (from !== to) movePrayer(collectionId, prayerIds[from], to);
  }

  const renderItem = useCallback(
    ({ item, drag, isActive }) => (
      <CollectionItem collectionId={collectionId} prayerId={item} isDragged={isActive} onDragStart={drag} />
    ),
    [collectionId],
  );

  return (
    <DraggableFlatList
      data={prayerIds}
      keyExtractor={(prayerId) => prayerId}
      renderItem={renderItem}
      onDragBegin={() => setDragState('dragging')}
      onDragEnd={finishDrag}
      activationDistance={ACTIVATION_DISTANCES[dragState]}
      containerStyle={styles.container}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<CollectionHeading collection={collection} />}
      ListFooterComponent={
        <AppText variant="caption" color="onSurfaceVariant" align="center" style={styles.hint}>
          {t('collections.gestureHint')}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  hint: { marginTop: spacing.sm },
});
