import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useLocalize } from '../../hooks/useLocalize';
import { getShloka } from '../../services/shlokas';
import { useNotice, useSettings } from '../../stores/hooks';
import { createThemedStyles, spacing } from '../../theme';

export function ShlokaCard() {
  const { t } = useTranslation();
  const localize = useLocalize();
  const styles = useStyles();
  const showNotice = useNotice((state) => state.showNotice);
  const shloka = getShloka(useSettings((state) => state.lastShlokaId));
  const meaning = localize(shloka, 'meaning');
  const source = localize(shloka, 'source');

  async function copyShloka() {
    await setStringAsync([shloka.devanagari, shloka.roman, meaning, `— ${source}`].join('\n\n'));
    showNotice('home.shlokaCopied');
  }

  return (
    <Card accessibilityHint={t('home.copyShloka')} onPress={copyShloka} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="label" color="primary" style={styles.title}>
          {t('home.dailyShloka')}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" style={styles.source}>
          {source}
        </AppText>
        <Icon name="content-copy" size={16} color="onSurfaceVariant" />
      </View>
      <AppText variant="quote" align="center" accessibilityLanguage="hi">
        {shloka.devanagari}
      </AppText>
      <AppText variant="quoteSmall" color="onSurfaceVariant" align="center">
        {shloka.roman}
      </AppText>
      <AppText align="center">{meaning}</AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, padding: 14, backgroundColor: colors.surfaceVariant },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1 },
  source: { flexShrink: 1 },
}));
