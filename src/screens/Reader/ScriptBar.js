import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { listAvailableScripts } from '../../services/prayers/scripts';
import { useSettings } from '../../stores/hooks';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles, spacing } from '../../theme';

export function ScriptBar({ prayer, script, hasMeaning, onScriptChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMeaningShown = useSettings((state) => state.isMeaningShown);
  const updateSettings = useSettings((state) => state.updateSettings);
  return (
    <View style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.content}>
        <ChipGroup
          label={t('settings.script')}
          options={listAvailableScripts(prayer).map((value) => ({ value, label: t(`library.scripts.${value}`) }))}
          value={script}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          onChange={onScriptChange}
        />
        {prayer.textEn && (
          <>
            <View style={styles.divider} />
            <Chip
              role="switch"
              label={t('library.meaning')}
              isSelected={hasMeaning && isMeaningShown}
              disabled={!hasMeaning}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              onPress={() => updateSettings({ isMeaningShown: !isMeaningShown })}
            />
          </>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingBottom: spacing.xs, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  divider: { width: 1, height: 24, backgroundColor: colors.outline },
}));
