import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Card } from '../../components/Card';
import { DownloadStatus } from '../../components/DownloadStatus';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PrayerRow } from '../../components/PrayerRow';
import { useCollections, useLibrary, useNotice } from '../../stores/hooks';
import { CARD_GAP, createThemedStyles, radii, shadows, spacing } from '../../theme';

const DRAG_HANDLE_DELAY_MS = 100;

/** Returns the item's edits, and the props that offer them to a screen reader in place of drag and swipe. */
function useItemActions(collectionId, prayerId) {
  const { t } = useTranslation();
  const selectPrayerIds = (state) => state.collections.find(({ id }) => id === collectionId)?.prayerIds ?? [];
  const index = useCollections((state) => selectPrayerIds(state).indexOf(prayerId));
  const isLast = useCollections((state) => selectPrayerIds(state).at(-1) === prayerId);
  const movePrayer = useCollections((state) => state.movePrayer);
  const removePrayer = useCollections((state) => state.removePrayer);
  const showNotice = useNotice((state) => state.showNotice);

  const moveItem = (nextIndex) => movePrayer(collectionId, prayerId, nextIndex);

  async function removeItem() {
    const action = { labelKey: 'common.undo', onPress: () => moveItem(index) };
    if (await removePrayer(collectionId, prayerId)) showNotice('collections.itemRemoved', { action });
  }

  const handlers = {
    ...(index > 0 && { moveUp: () => moveItem(index - 1) }),
    ...(!isLast && { moveDown: () => moveItem(index + 1) }),
    remove: removeItem,
  };
  return {
    removeItem,
    accessibilityProps: {
      accessibilityActions: Object.keys(handlers).map((name) => ({ name, label: t(`collections.actions.${name}`) })),
      onAccessibilityAction: (event) => handlers[event.nativeEvent.actionName]?.(),
    },
  };
}

export function CollectionItem({ collectionId, prayerId, isDragged, onDragStart }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const prayer = useLibrary((state) => state.prayersById.get(prayerId));
  const { removeItem, accessibilityProps } = useItemActions(collectionId, prayerId);

  const renderRemoval = () => (
    <View style={styles.removal}>
      <Icon name="trash-can-outline" color="inauspicious" />
    </View>
  );

  return (
    <View style={styles.item}>
      <ReanimatedSwipeable
        enabled={!isDragged}
        rightThreshold={96}
        overshootRight={false}
        renderRightActions={renderRemoval}
        onSwipeableOpen={removeItem}
      >
        <Card style={isDragged && styles.draggedCard}>
          {prayer ? (
            <PrayerRow
              prayer={prayer}
              onLongPress={onDragStart}
              action={
                <IconButton
                  icon="drag-horizontal-variant"
                  color="onSurfaceVariant"
                  label={t('collections.reorder')}
                  delayLongPress={DRAG_HANDLE_DELAY_MS}
                  onLongPress={onDragStart}
                  {...accessibilityProps}
                />
              }
              {...accessibilityProps}
            />
          ) : (
            <ListRow
              accessible
              icon="book-remove-outline"
              title={t('collections.unavailable')}
              titleVariant="bodyStrong"
              subtitle={t('collections.unavailableHint')}
              action={
                <IconButton
                  icon="trash-can-outline"
                  color="inauspicious"
                  label={t('collections.actions.remove')}
                  onPress={removeItem}
                />
              }
              {...accessibilityProps}
            />
          )}
          <DownloadStatus prayerId={prayerId} style={styles.status} />
        </Card>
      </ReanimatedSwipeable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { paddingBottom: spacing.sm },
  draggedCard: { borderColor: colors.primary, backgroundColor: colors.surfaceVariant, ...shadows.raised },
  status: { paddingHorizontal: 14, paddingBottom: CARD_GAP },
  removal: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.inauspiciousContainer,
  },
}));
