import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_FONT_SCALE, MIN_FONT_SCALE } from '../services/settings';
import { useSettings } from '../stores/hooks';
import { MIN_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const BUTTONS = [
  { symbol: 'A−', labelKey: 'library.smallerText', stepCount: -1, limit: MIN_FONT_SCALE, fontSize: 16 },
  { symbol: 'A+', labelKey: 'library.largerText', stepCount: 1, limit: MAX_FONT_SCALE, fontSize: 20 },
];

export function FontScaleButtons() {
  const { t } = useTranslation();
  const fontScale = useSettings((state) => state.fontScale);
  const changeFontScale = useSettings((state) => state.changeFontScale);
  return BUTTONS.map(({ symbol, labelKey, stepCount, limit, fontSize }) => (
    <Touchable
      key={symbol}
      aria-label={t(labelKey)}
      disabled={fontScale === limit}
      onPress={() => changeFontScale(stepCount)}
      style={styles.button}
    >
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1} style={{ fontSize, lineHeight: 30 }}>
        {symbol}
      </AppText>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  button: { width: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
