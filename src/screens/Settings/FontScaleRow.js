import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FontScaleButtons } from '../../components/FontScaleButtons';
import { ListRow } from '../../components/ListRow';
import { VerseText } from '../../components/VerseText';
import { useSettings } from '../../stores/hooks';
import { createThemedStyles, radii, spacing } from '../../theme';

export function FontScaleRow() {
  const { t } = useTranslation();
  const styles = useStyles();
  const script = useSettings((state) => state.script);
  const fontScale = useSettings((state) => state.fontScale);
  return (
    <View>
      <ListRow
        icon="format-size"
        title={t('settings.fontSize')}
        subtitle={`${Math.round(fontScale * 100)}%`}
        action={<FontScaleButtons />}
      />
      <View style={styles.preview}>
        <VerseText script={script} fontScale={fontScale}>
          {t(`library.scriptSamples.${script}`)}
        </VerseText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    margin: 14,
    marginTop: 0,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceVariant,
  },
}));
