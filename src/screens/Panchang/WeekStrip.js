import { StyleSheet, View } from 'react-native';

import { useAlmanacText } from '../../hooks/useAlmanacText';
import { listWeekDates } from '../../services/calendarDates';
import { CellText, DayCell } from './DayCell';

export function WeekStrip(calendarProps) {
  const { formatDate } = useAlmanacText();
  return (
    <View role="radiogroup" style={styles.strip}>
      {listWeekDates(calendarProps.date).map((cellDate) => (
        <DayCell
          key={cellDate}
          cellDate={cellDate}
          renderAbove={(color) => (
            <CellText variant="small" color={color}>
              {formatDate(cellDate, 'weekday')}
            </CellText>
          )}
          {...calendarProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row' } });
