import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { useLocalize } from '../../hooks/useLocalize';
import { clampDate } from '../../services/calendarDates';
import { listFestivals } from '../../services/festivals/festivalCalendar';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles, radii, spacing, useTheme } from '../../theme';

/** A dot for a festival and a ring for an Ekadashi, so that colour alone does not tell them apart. */
export function FestivalMark({ kind, color = 'primary' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const markColor = kind ? colors[color] : 'transparent';
  return (
    <View style={[styles.mark, { borderColor: markColor }, kind === 'festival' && { backgroundColor: markColor }]} />
  );
}

export const CellText = (props) => <AppText maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} {...props} />;

/** One date of the week strip or month grid. `renderAbove` and `renderBelow` receive the colour for small text. */
export function DayCell({ cellDate, date, today, range, onSelect, description, renderAbove, renderBelow }) {
  const { t, formatDate } = useAlmanacText();
  const localize = useLocalize();
  const styles = useStyles();
  const festivals = listFestivals(cellDate, cellDate);
  const isSelected = cellDate === date;
  const detailColor = isSelected ? 'onPrimary' : 'onSurfaceVariant';
  const labelParts = [
    formatDate(cellDate, 'weekdayAndDate'),
    cellDate === today && t('common.today'),
    description,
    ...festivals.map((festival) => localize(festival, 'name')),
  ];
  return (
    <Touchable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={clampDate(cellDate, range) !== cellDate}
      onPress={() => onSelect(cellDate)}
      style={[styles.cell, cellDate === today && styles.todayCell, isSelected && styles.selectedCell]}
    >
      {renderAbove?.(detailColor)}
      <CellText variant="bodyStrong" color={isSelected ? 'onPrimary' : 'onSurface'}>
        {formatDate(cellDate, 'day')}
      </CellText>
      {renderBelow?.(detailColor)}
      <FestivalMark
        kind={(festivals.find(({ kind }) => kind === 'festival') ?? festivals[0])?.kind}
        color={isSelected ? 'onPrimary' : 'primary'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  todayCell: { borderColor: colors.primary },
  selectedCell: { backgroundColor: colors.primary },
  mark: { width: 6, height: 6, borderRadius: radii.pill, borderWidth: 1.2 },
}));
