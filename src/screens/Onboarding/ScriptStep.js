import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { LotusMedallion } from '../../components/artwork/LotusMedallion';
import { Card } from '../../components/Card';
import { RadioMark } from '../../components/ListRow';
import { ScrollPage } from '../../components/ScrollPage';
import { SCRIPTS } from '../../services/prayers/scripts';
import { createThemedStyles, spacing } from '../../theme';

export function ScriptStep({ script, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollPage>
      <View style={styles.introduction}>
        <LotusMedallion size={168} />
        <AppText role="heading" variant="display" color="primary">
          {t('common.appName', { lng: 'hi' })}
        </AppText>
        <AppText align="center">{t('onboarding.script.title', { lng: 'hi' })}</AppText>
        <AppText color="onSurfaceVariant" align="center">
          {t('onboarding.script.title', { lng: 'en' })}
        </AppText>
      </View>
      <View role="radiogroup" style={styles.options}>
        {SCRIPTS.map((option) => (
          <Card
            key={option}
            role="radio"
            aria-checked={option === script}
            onPress={() => onSelect(option)}
            style={[styles.option, option === script && styles.selectedOption]}
          >
            <View style={styles.optionTexts}>
              <AppText variant="label" color="primary">
                {t(`library.scripts.${option}`)}
              </AppText>
              <AppText variant="quote">{t(`library.scriptSamples.${option}`)}</AppText>
            </View>
            <RadioMark isSelected={option === script} />
          </Card>
        ))}
      </View>
    </ScrollPage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.md,
  },
  options: { gap: 10 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.surfaceVariant },
  optionTexts: { flex: 1 },
}));
