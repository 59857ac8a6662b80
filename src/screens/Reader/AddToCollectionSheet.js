import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';

import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { CollectionNameDialog } from '../../components/CollectionNameDialog';
import { ListRow } from '../../components/ListRow';
import { useMembershipCheckbox } from '../../hooks/useMembershipCheckbox';
import { useCollections, useNotice } from '../../stores/hooks';
import { createThemedStyles, radii, spacing } from '../../theme';

function CollectionChoice({ collection, prayerId }) {
  const { t } = useTranslation();
  const checkboxProps = useMembershipCheckbox(collection.id, prayerId);
  return (
    <ListRow
      icon="playlist-music"
      title={collection.name}
      titleVariant="bodyStrong"
      subtitle={t('common.prayerCount', { count: collection.prayerIds.length })}
      {...checkboxProps}
    />
  );
}

/** Open while mounted. "New" hands over to a dialog, because a text field in the sheet misbehaves on Android. */
export function AddToCollectionSheet({ prayerId, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const collections = useCollections((state) => state.collections);
  const showNotice = useNotice((state) => state.showNotice);
  const sheetRef = useRef(null);
  const [isNaming, setIsNaming] = useState(false);

  useEffect(() => {
    sheetRef.current?.show();
  }, []);

  if (isNaming) {
    return (
      <CollectionNameDialog
        prayerIds={[prayerId]}
        onSaved={({ name }) => showNotice('collections.addedTo', { values: { name } })}
        onDismiss={onClose}
      />
    );
  }

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      onClose={onClose}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      defaultOverlayOpacity={0.6}
    >
      <AppText role="heading" variant="title" style={styles.title}>
        {t('collections.addTo')}
      </AppText>
      <ScrollView style={{ maxHeight: height / 2 }}>
        {collections.length === 0 && (
          <AppText color="onSurfaceVariant" style={styles.title}>
            {t('collections.empty.message')}
          </AppText>
        )}
        {collections.map((collection) => (
          <CollectionChoice key={collection.id} collection={collection} prayerId={prayerId} />
        ))}
      </ScrollView>
      <ButtonRow
        style={styles.actions}
        buttons={[
          { variant: 'outlined', icon: 'plus', label: t('collections.new'), onPress: () => setIsNaming(true) },
          { label: t('common.done'), onPress: () => sheetRef.current.hide() },
        ]}
      />
    </ActionSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: { backgroundColor: colors.surface, borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  indicator: { width: 40, height: 4, marginTop: 10, backgroundColor: colors.outline },
  title: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  actions: { marginHorizontal: spacing.md },
}));
