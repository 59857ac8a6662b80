import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SkyBand } from '../../components/SkyBand';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { useFestivalLabels } from '../../hooks/useFestivalLabels';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles, radii, spacing } from '../../theme';

export function FestivalHero({ festival, today }) {
  const { t, formatDate, formatCountdown } = useAlmanacText();
  const styles = useStyles();
  const navigation = useNavigation();
  const { name, dayDescription } = useFestivalLabels(festival);
  const { festivalId, date, suggestedPrayerIds } = festival;
  return (
    <Card onPress={() => navigation.navigate('FestivalDetail', { festivalId, date })}>
      <SkyBand
        period="dawn"
        overline={`${formatCountdown(today, date)} · ${formatDate(date, 'weekdayAndDate')}`}
        title={name}
        details={[dayDescription]}
      >
        <View style={styles.pill}>
          <AppText variant="label" color="onPrimary" align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {t('festivals.suggestedCount', { prayerCount: suggestedPrayerIds.length })}
          </AppText>
        </View>
      </SkyBand>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    marginTop: 10,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: colors.primary,
  },
}));
