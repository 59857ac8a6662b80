import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionNameDialog } from '../../components/CollectionNameDialog';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { NotFound } from '../../components/NotFound';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCollections } from '../../stores/hooks';
import { CollectionItems } from './CollectionItems';

export function CollectionDetailScreen({ navigation, route }) {
  const { collectionId } = route.params;
  const { t } = useTranslation();
  const collection = useCollections((state) => state.collections.find(({ id }) => id === collectionId));
  const deleteCollection = useCollections((state) => state.deleteCollection);
  const [openDialog, setOpenDialog] = useState(null);
  const [isDeleted, setIsDeleted] = useState(false);
  if (!collection) return isDeleted ? null : <NotFound />;

  const closeDialog = () => setOpenDialog(null);
  const addPrayers = () => navigation.navigate('PrayerPicker', { collectionId });

  function confirmDeletion() {
    setIsDeleted(true);
    navigation.goBack();
    deleteCollection(collectionId);
  }

  return (
    <>
      <ScreenHeader hasBackButton>
        <IconButton icon="playlist-plus" label={t('collections.addPrayers')} onPress={addPrayers} />
        <IconButton icon="pencil-outline" label={t('collections.rename')} onPress={() => setOpenDialog('rename')} />
        <IconButton icon="trash-can-outline" label={t('collections.delete')} onPress={() => setOpenDialog('delete')} />
      </ScreenHeader>
      {collection.prayerIds.length > 0 ? (
        <CollectionItems collection={collection} />
      ) : (
        <EmptyState
          title={collection.name}
          message={t('collections.noItems')}
          action={{ icon: 'plus', label: t('collections.choosePrayers'), onPress: addPrayers }}
        />
      )}
      {openDialog === 'rename' && <CollectionNameDialog collection={collection} onDismiss={closeDialog} />}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title={t('collections.deleteTitle', { name: collection.name })}
          message={t('collections.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
