import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GROUP_IDS } from '../services/prayers/categories';
import { accentColors, COMPACT_MAX_FONT_SCALE, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const ICONS = { aarti: 'fire', chalisa: 'book-open-variant', mantra: 'om', hymn: 'music-note' };

export function GroupIcon({ groupId }) {
  return (
    <View style={[styles.iconCircle, { backgroundColor: accentColors[groupId] }]}>
      <Icon name={ICONS[groupId]} size={22} color={accentColors.gold} />
    </View>
  );
}

export function GroupTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {GROUP_IDS.map((groupId) => (
        <Card key={groupId} style={styles.tile} onPress={() => navigation.navigate('PrayerList', { groupId })}>
          <GroupIcon groupId={groupId} />
          <AppText variant="label" align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {t(`library.groups.${groupId}`)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, alignItems: 'center', gap: 6, paddingTop: 12, paddingBottom: spacing.sm },
  iconCircle: { width: 44, height: 44, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
