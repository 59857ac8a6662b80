import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DeityEmblem } from '../../components/artwork/DeityEmblem';
import { Card } from '../../components/Card';
import { Chevron, ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useLocalize } from '../../hooks/useLocalize';
import { usePrayerLabels } from '../../hooks/usePrayerLabels';
import { useSortedPrayers } from '../../hooks/useSortedPrayers';
import { useLibrary, useSettings } from '../../stores/hooks';
import { CARD_GAP, spacing } from '../../theme';

const MAX_RECENT_COUNT = 10;
const STARTER_PRAYER_IDS = ['hanuman-chalisa', 'gayatri-mantra', 'om-jai-jagdish-hare', 'ganesh-aarti', 'shiv-aarti'];

function PrayerTile({ prayer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, romanTitle, duration } = usePrayerLabels(prayer);
  return (
    <Card style={styles.tile} onPress={() => navigation.navigate('Reader', { prayerId: prayer.id })}>
      <DeityEmblem deityId={prayer.deityId} size={52} />
      <AppText variant="heading" align="center" maxFontSizeMultiplier={1.3} style={styles.tileTitle}>
        {title}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.3}>
        {romanTitle ?? [t(`library.categories.${prayer.category}`), duration].filter(Boolean).join(' · ')}
      </AppText>
    </Card>
  );
}

function TileList({ title, prayers }) {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <FlatList
        horizontal
        data={prayers}
        renderItem={({ item }) => <PrayerTile prayer={item} />}
        initialNumToRender={4}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </>
  );
}

function FavouriteRow() {
  const { t } = useTranslation();
  const localize = useLocalize();
  const navigation = useNavigation();
  const deityId = useSettings((state) => state.favouriteDeityId);
  const deity = useLibrary((state) => state.deitiesById.get(deityId));
  const prayers = useSortedPrayers({ deityId });
  if (deity) return <TileList title={t('library.favourite', { deity: localize(deity, 'name') })} prayers={prayers} />;
  return (
    <View style={styles.invitation}>
      <Card>
        <ListRow
          icon="heart-outline"
          title={t('home.chooseFavourite')}
          titleVariant="bodyStrong"
          subtitle={t('home.chooseFavouriteHint')}
          trailing={<Chevron />}
          onPress={() => navigation.navigate('DeityPicker')}
        />
      </Card>
    </View>
  );
}

/** The favourite deity's prayers and the recently read ones; before any is read, a few to begin with. */
export function PrayerRows() {
  const { t } = useTranslation();
  const isLoaded = useLibrary((state) => state.isLoaded);
  const prayersById = useLibrary((state) => state.prayersById);
  const recentPrayerIds = useLibrary((state) => state.recentPrayerIds);
  if (!isLoaded) return null;

  const findPrayers = (prayerIds) => prayerIds.map((id) => prayersById.get(id)).filter(Boolean);
  const recentPrayers = findPrayers(recentPrayerIds).slice(0, MAX_RECENT_COUNT);
  return (
    <>
      <FavouriteRow />
      {recentPrayers.length > 0 ? (
        <TileList title={t('home.recentlyRead')} prayers={recentPrayers} />
      ) : (
        <TileList title={t('home.beginWith')} prayers={findPrayers(STARTER_PRAYER_IDS)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.md },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.md },
  tile: { width: 148, alignItems: 'center', paddingHorizontal: spacing.sm, paddingVertical: CARD_GAP },
  tileTitle: { marginTop: spacing.sm },
  invitation: { marginTop: CARD_GAP },
});
