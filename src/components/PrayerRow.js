import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePrayerLabels } from '../hooks/usePrayerLabels';
import { useDownloads } from '../stores/hooks';
import { spacing } from '../theme';
import { DeityEmblem } from './artwork/DeityEmblem';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A prayer summary that opens the reader. Other props override those of its `ListRow`. */
export function PrayerRow({ prayer, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, subtitle } = usePrayerLabels(prayer);
  const isDownloaded = useDownloads((state) => state.downloadsByPrayerId[prayer.id]?.state === 'done');
  const hasAudio = prayer.audioPath !== null;
  const spokenParts = [
    title,
    ...(rowProps.subtitle ?? subtitle).split('\n'),
    hasAudio && t('library.hasAudio'),
    isDownloaded && t('library.downloaded'),
  ];
  return (
    <ListRow
      aria-label={spokenParts.filter(Boolean).join(', ')}
      leading={<DeityEmblem deityId={prayer.deityId} size={46} />}
      title={title}
      titleVariant="heading"
      subtitle={subtitle}
      trailing={
        <View style={styles.icons}>
          {isDownloaded && <Icon name="check-circle" size={19} color="auspicious" />}
          {hasAudio && <Icon name="headphones" size={19} color="onSurfaceVariant" />}
        </View>
      }
      onPress={() => navigation.navigate('Reader', { prayerId: prayer.id })}
      {...rowProps}
    />
  );
}

export const renderPrayerRow = (prayer) => <PrayerRow prayer={prayer} />;

const styles = StyleSheet.create({ icons: { flexDirection: 'row', gap: spacing.sm } });
