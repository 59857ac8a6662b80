import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { CollectionNameDialog } from '../../components/CollectionNameDialog';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionedList } from '../../components/SectionedList';
import { useCollections } from '../../stores/hooks';
import { spacing } from '../../theme';
import { CollectionRow } from './CollectionRow';
import { SuggestedCollections } from './SuggestedCollections';

export function CollectionsScreen({ navigation }) {
  const { t } = useTranslation();
  const collections = useCollections((state) => state.collections);
  const sections = useMemo(() => [{ items: collections }], [collections]);
  const [isNaming, setIsNaming] = useState(false);

  const openCollection = ({ id }) => navigation.navigate('CollectionDetail', { collectionId: id });
  const createAction = { icon: 'plus', label: t('collections.create'), onPress: () => setIsNaming(true) };

  return (
    <>
      <ScreenHeader title={t('common.tabs.Collections')}>
        <IconButton
          icon="tray-arrow-down"
          label={t('downloads.title')}
          onPress={() => navigation.navigate('Downloads')}
        />
      </ScreenHeader>
      {collections.length > 0 ? (
        <SectionedList
          sections={sections}
          renderRow={(collection) => <CollectionRow collection={collection} onOpen={openCollection} />}
          ListHeaderComponent={<Button variant="outlined" {...createAction} style={styles.createButton} />}
        />
      ) : (
        <EmptyState title={t('collections.empty.title')} message={t('collections.empty.message')} action={createAction}>
          <SuggestedCollections onCreated={openCollection} />
        </EmptyState>
      )}
      {isNaming && <CollectionNameDialog onSaved={openCollection} onDismiss={() => setIsNaming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ createButton: { marginBottom: spacing.md } });
