import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { DatePickerDialog } from '../components/DatePickerDialog';
import { useTheme } from '../theme';

const toPickerProps = ({ date, minDate, maxDate, onSelect }) => ({
  value: parseISO(date),
  minimumDate: parseISO(minDate),
  maximumDate: endOfDay(parseISO(maxDate)),
  onValueChange: (_event, value) => onSelect(formatISO(value, { representation: 'date' })),
});

/** Opens the dialog once. The library's component would open it again, and reset it, at every re-render. */
function AndroidDatePicker(props) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...toPickerProps(props), onDismiss: props.onDismiss }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** On iOS the picker is a view that reports every change, so a dialog holds it and confirms the choice. */
function IosDatePicker({ date, minDate, maxDate, onSelect, onDismiss }) {
  const { i18n } = useTranslation();
  const { colors, dark } = useTheme();
  const [draftDate, setDraftDate] = useState(date);
  return (
    <DatePickerDialog onConfirm={() => onSelect(draftDate)} onDismiss={onDismiss}>
      <DateTimePicker
        {...toPickerProps({ date: draftDate, minDate, maxDate, onSelect: setDraftDate })}
        display="inline"
        locale={`${i18n.language}-IN`}
        themeVariant={dark ? 'dark' : 'light'}
        accentColor={colors.primary}
        style={styles.picker}
      />
    </DatePickerDialog>
  );
}

/**
 * The system date picker, open while mounted. Its props are `date`, `minDate`, `maxDate`, `onSelect(date)` and
 * `onDismiss`; dates are 'YYYY-MM-DD', so no time zone can shift them.
 */
export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
