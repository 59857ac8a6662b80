import { View } from 'react-native';

import { useLocalize } from '../hooks/useLocalize';
import { useLibrary } from '../stores/hooks';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { DeityEmblem } from './artwork/DeityEmblem';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Every deity's emblem and name. With `selectedId` (null for none) it is a single choice; without, buttons. */
export function DeityGrid({ selectedId, onSelect }) {
  const styles = useStyles();
  const localize = useLocalize();
  const deities = useLibrary((state) => state.deities);
  const isChoice = selectedId !== undefined;
  return (
    <View role={isChoice ? 'radiogroup' : undefined} style={styles.grid}>
      {deities.map((deity) => (
        <Touchable
          key={deity.id}
          role={isChoice ? 'radio' : 'button'}
          aria-checked={isChoice ? deity.id === selectedId : undefined}
          onPress={() => onSelect(deity.id)}
          style={[styles.cell, deity.id === selectedId && styles.selectedCell]}
        >
          <DeityEmblem deityId={deity.id} size={68} />
          <AppText variant="label" align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {localize(deity, 'name')}
          </AppText>
          {deity.id === selectedId && (
            <View style={styles.checkMark}>
              <Icon name="check-circle" size={20} color="primary" />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '33.33%',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedCell: { borderColor: colors.primary, backgroundColor: colors.surfaceVariant },
  checkMark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
