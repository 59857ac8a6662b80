import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DeityEmblem } from '../../components/artwork/DeityEmblem';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useCollectionSummary } from '../../hooks/useCollectionSummary';
import { usePlayback } from '../../stores/hooks';
import { spacing } from '../../theme';

export function CollectionRow({ collection, onOpen }) {
  const { t } = useTranslation();
  const { prayers, hasAudio, description } = useCollectionSummary(collection);
  const playQueue = usePlayback((state) => state.playQueue);
  return (
    <ListRow
      leading={<DeityEmblem deityId={prayers[0]?.deityId} size={54} />}
      title={collection.name}
      titleVariant="heading"
      subtitle={description}
      onPress={() => onOpen(collection)}
      action={
        hasAudio && (
          <IconButton
            icon="play-circle"
            size={38}
            color="primary"
            label={t('collections.playNamed', { name: collection.name })}
            onPress={() => playQueue(collection.prayerIds, collection.name)}
            style={styles.playButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ playButton: { marginRight: spacing.sm } });
