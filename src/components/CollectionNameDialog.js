import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { getNameLength, MAX_NAME_LENGTH } from '../services/collections';
import { useCollections } from '../stores/hooks';
import { createThemedStyles, radii, spacing } from '../theme';
import { AppDialog } from './AppDialog';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';

/** Renames `collection`, or creates one that holds `prayerIds`. It calls `onSaved(collection)`, then `onDismiss`. */
export function CollectionNameDialog({ collection, initialName = '', prayerIds, onSaved, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const createCollection = useCollections((state) => state.createCollection);
  const renameCollection = useCollections((state) => state.renameCollection);
  const [name, setName] = useState(collection?.name ?? initialName);
  const [error, setError] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const errorMessage = error && t(`collections.nameErrors.${error}`, { maxLength: MAX_NAME_LENGTH });
  useAnnouncement(errorMessage);

  function changeName(nextName) {
    setName(nextName);
    setError(null);
  }

  async function saveName() {
    if (isSaving) return;
    setIsSaving(true);
    const result = await (collection ? renameCollection(collection.id, name) : createCollection(name, prayerIds));
    setIsSaving(false);
    if (result.error) {
      setError(result.error);
    } else {
      onDismiss();
      onSaved?.(result.collection);
    }
  }

  return (
    <AppDialog
      title={t(collection ? 'collections.rename' : 'collections.newTitle')}
      isDismissableByTap={name === ''}
      onDismiss={onDismiss}
      actions={[
        { label: t('common.cancel'), onPress: onDismiss },
        { label: t('common.save'), variant: 'filled', onPress: saveName },
      ]}
    >
      <View style={styles.labels}>
        <AppText variant="label" color="onSurfaceVariant">
          {t('collections.name')}
        </AppText>
        <AppText variant="caption" color={getNameLength(name) > MAX_NAME_LENGTH ? 'inauspicious' : 'onSurfaceVariant'}>
          {`${getNameLength(name)}/${MAX_NAME_LENGTH}`}
        </AppText>
      </View>
      <AppTextInput
        autoFocus
        aria-label={t('collections.name')}
        placeholder={t('collections.namePlaceholder')}
        enterKeyHint="done"
        submitBehavior="submit"
        value={name}
        onChangeText={changeName}
        onSubmitEditing={saveName}
        style={[styles.input, error && styles.invalidInput]}
      />
      {error && (
        <AppText role="alert" aria-live="polite" variant="caption" color="inauspicious">
          {errorMessage}
        </AppText>
      )}
    </AppDialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  input: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.background,
  },
  invalidInput: { borderColor: colors.inauspicious },
}));
