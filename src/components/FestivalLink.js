import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useLocalize } from '../hooks/useLocalize';
import { CARD_GAP } from '../theme';
import { AppText } from './AppText';
import { DeityEmblem } from './artwork/DeityEmblem';
import { Card } from './Card';
import { Chevron } from './ListRow';

/** A card that opens the festival's detail screen. */
export function FestivalLink({ festival, overline, subtitle }) {
  const navigation = useNavigation();
  const localize = useLocalize();
  const { festivalId, date, deityId } = festival;
  return (
    <Card style={styles.card} onPress={() => navigation.navigate('FestivalDetail', { festivalId, date })}>
      <DeityEmblem deityId={deityId} size={48} />
      <View style={styles.texts}>
        <AppText variant="label" color="primary">
          {overline}
        </AppText>
        <AppText variant="heading" maxFontSizeMultiplier={1.6}>
          {localize(festival, 'name')}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </View>
      <Chevron />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP, paddingHorizontal: 14, paddingVertical: 12 },
  texts: { flex: 1 },
});
