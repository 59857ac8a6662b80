import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DeityEmblem } from '../../components/artwork/DeityEmblem';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { useFestivalLabels } from '../../hooks/useFestivalLabels';
import { COMPACT_MAX_FONT_SCALE } from '../../theme';

const EMBLEM_SIZE = 44;

/** A festival or an Ekadashi, which opens its detail screen, or a public holiday, which has none. */
export function FestivalRow({ entry, today }) {
  const { t, formatDate } = useAlmanacText();
  const navigation = useNavigation();
  const { name, dayDescription } = useFestivalLabels(entry);
  const { festivalId, date, deityId } = entry;
  const isHoliday = entry.kind === 'holiday';
  return (
    <ListRow
      accessible
      aria-label={[name, formatDate(date, 'weekdayAndDate'), dayDescription].join(', ')}
      leading={
        <View style={styles.column}>
          <AppText variant="title" color="primary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.day}>
            {formatDate(date, 'day')}
          </AppText>
          <AppText
            variant="small"
            color={date === today ? 'primary' : 'onSurfaceVariant'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {date === today ? t('common.today') : formatDate(date, 'weekday')}
          </AppText>
        </View>
      }
      title={name}
      titleVariant="heading"
      subtitle={dayDescription}
      trailing={
        <View style={styles.column}>
          {isHoliday ? (
            <Icon name="flag-variant-outline" color="onSurfaceVariant" />
          ) : (
            <DeityEmblem deityId={deityId} size={EMBLEM_SIZE} />
          )}
        </View>
      }
      onPress={isHoliday ? undefined : () => navigation.navigate('FestivalDetail', { festivalId, date })}
    />
  );
}

const styles = StyleSheet.create({ column: { width: EMBLEM_SIZE, alignItems: 'center' }, day: { marginBottom: -4 } });
