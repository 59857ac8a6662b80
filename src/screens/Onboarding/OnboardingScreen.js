import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Glow } from '../../components/artwork/Glow';
import { Button } from '../../components/Button';
import { CityList } from '../../components/CityList';
import { DeityGrid } from '../../components/DeityGrid';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollPage } from '../../components/ScrollPage';
import { DEFAULT_SETTINGS } from '../../services/settings';
import { useSettings } from '../../stores/hooks';
import { accentColors, COMPACT_MAX_FONT_SCALE, createThemedStyles, radii, spacing } from '../../theme';
import { ScriptStep } from './ScriptStep';

/** Each step, with the settings that its Skip resets. */
const STEPS = [
  { id: 'script', fields: ['script', 'language'] },
  { id: 'city', fields: ['cityId'] },
  { id: 'deity', fields: ['favouriteDeityId'] },
];

function StepHeading({ stepId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="title"
        color="primary"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {t(`onboarding.${stepId}.title`)}
      </AppText>
      <AppText color="onSurfaceVariant" align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {t(`onboarding.${stepId}.message`)}
      </AppText>
    </View>
  );
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { script, cityId, favouriteDeityId, updateSettings } = useSettings((state) => state);
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(Math.max(0, stepIndex - 1));
      return stepIndex > 0;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function finishStep(changes) {
    Keyboard.dismiss();
    updateSettings({ ...changes, onboarded: isLastStep });
    if (!isLastStep) setStepIndex(stepIndex + 1);
  }

  const skipStep = () => finishStep(Object.fromEntries(step.fields.map((field) => [field, DEFAULT_SETTINGS[field]])));
  // The first step comes before a language is chosen, so it speaks both.
  const getLabel = (key) => (step.id === 'script' ? `${t(key, { lng: 'hi' })} · ${t(key, { lng: 'en' })}` : t(key));

  const progress = (
    <View style={styles.progress}>
      {stepIndex > 0 && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => setStepIndex(stepIndex - 1)}
          style={styles.back}
        />
      )}
      <View
        accessible
        aria-label={t('onboarding.progress', { step: stepIndex + 1, total: STEPS.length })}
        style={styles.progress}
      >
        {STEPS.map(({ id }, index) => (
          <View key={id} style={[styles.progressBar, index <= stepIndex && styles.reachedProgressBar]} />
        ))}
      </View>
    </View>
  );

  return (
    <>
      <View style={styles.glow}>
        <Glow color={accentColors.glow} opacity={0.3} />
      </View>
      <ScreenHeader leading={progress}>
        <Button
          variant="text"
          label={getLabel('onboarding.skip')}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          onPress={skipStep}
        />
      </ScreenHeader>
      {step.id === 'script' && <ScriptStep script={script} onSelect={(value) => updateSettings({ script: value })} />}
      {step.id === 'city' && (
        <>
          <StepHeading stepId="city" />
          <CityList selectedId={cityId} onSelect={(value) => finishStep({ cityId: value })} />
        </>
      )}
      {step.id === 'deity' && (
        <ScrollPage>
          <StepHeading stepId="deity" />
          <DeityGrid
            selectedId={favouriteDeityId}
            onSelect={(value) => updateSettings({ favouriteDeityId: value === favouriteDeityId ? null : value })}
          />
        </ScrollPage>
      )}
      {step.id !== 'city' && (
        <Button
          label={getLabel(isLastStep ? 'onboarding.begin' : 'onboarding.continue')}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          onPress={() => finishStep(step.id === 'script' && { language: script === 'hindi' ? 'hi' : 'en' })}
          style={styles.continueButton}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  glow: { position: 'absolute', top: -80, left: 0, right: 0, height: 480 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  back: { marginLeft: -12 },
  progressBar: { width: 26, height: 4, borderRadius: radii.pill, backgroundColor: colors.outline },
  reachedProgressBar: { backgroundColor: colors.primary },
  heading: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  continueButton: { minHeight: 52, marginHorizontal: spacing.md, marginTop: spacing.sm, marginBottom: spacing.md },
}));
