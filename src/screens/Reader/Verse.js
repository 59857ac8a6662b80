import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { VerseText } from '../../components/VerseText';
import { createThemedStyles, radii, scaleTextStyle, spacing, typography } from '../../theme';

/** The no-break space and the word joiners keep the number whole and beside its line. */
const formatVerseNumber = (number) => `\u00a0॥\u2060${number}\u2060॥`;

function VerseHeading({ heading }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.rule} />
      <AppText role="heading" variant="bodyStrong" color="primary" align="center" style={styles.headingText}>
        {heading}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

/** With `onPress`, a tap moves the recitation to this verse. */
export function Verse({ verse, script, fontScale, isMeaningShown, isActive, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { heading, lines, number, refrainLines, meaning } = verse;
  const textProps = { script, fontScale, color: isActive ? 'primary' : 'onSurface' };
  const Container = onPress ? Touchable : View;
  const controlProps = onPress && { onPress, 'aria-selected': isActive, accessibilityHint: t('library.playFromVerse') };
  return (
    <>
      {heading && <VerseHeading heading={heading} />}
      <Container accessible style={[styles.verse, isActive && styles.activeVerse]} {...controlProps}>
        <VerseText {...textProps}>
          {lines.join('\n')}
          {number && <Text style={styles.number}>{formatVerseNumber(number)}</Text>}
        </VerseText>
        {refrainLines.length > 0 && (
          <VerseText {...textProps} color="onSurfaceVariant">
            {refrainLines.join('\n')}
          </VerseText>
        )}
        {isMeaningShown && meaning && (
          <AppText
            color="onSurfaceVariant"
            align="center"
            style={[scaleTextStyle(typography.body, fontScale), styles.meaning]}
          >
            {meaning}
          </AppText>
        )}
      </Container>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 48,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  headingText: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.outline },
  verse: {
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  activeVerse: { borderColor: colors.outline, backgroundColor: colors.surfaceVariant },
  number: { color: colors.primary },
  meaning: { marginTop: spacing.xs, paddingHorizontal: spacing.sm },
}));
