import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useCollections, useLibrary } from '../../stores/hooks';

const SUGGESTIONS = [
  {
    id: 'morning',
    icon: 'weather-sunset-up',
    prayerIds: ['karagre-vasate', 'vakratunda-mahakaya', 'gayatri-mantra', 'hanuman-chalisa'],
  },
  {
    id: 'evening',
    icon: 'candle',
    prayerIds: ['shubham-karoti', 'om-jai-jagdish-hare', 'karpura-gauram', 'tvameva-mata'],
  },
];

export function SuggestedCollections({ onCreated }) {
  const { t } = useTranslation();
  const prayersById = useLibrary((state) => state.prayersById);
  const createCollection = useCollections((state) => state.createCollection);

  async function createSuggestion({ id, prayerIds }) {
    const availableIds = prayerIds.filter((prayerId) => prayersById.has(prayerId));
    const { collection } = await createCollection(t(`collections.suggestions.${id}.name`), availableIds);
    if (collection) onCreated(collection);
  }

  return (
    <View style={styles.suggestions}>
      <SectionTitle>{t('collections.suggestions.title')}</SectionTitle>
      <RowGroup>
        {SUGGESTIONS.map((suggestion) => (
          <ListRow
            key={suggestion.id}
            icon={suggestion.icon}
            title={t(`collections.suggestions.${suggestion.id}.name`)}
            titleVariant="heading"
            subtitle={t(`collections.suggestions.${suggestion.id}.description`)}
            trailing={<Icon name="plus" color="primary" />}
            onPress={() => createSuggestion(suggestion)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ suggestions: { alignSelf: 'stretch' } });
