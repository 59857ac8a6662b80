import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePickerDialog } from '../../src/components/DatePickerDialog';
import { fontFamilies, radii, spacing, useTheme } from '../../src/theme';

export function BrowserDatePicker({ date, minDate, maxDate, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef(null);
  const handleConfirm = () => inputRef.current.reportValidity() && onSelect(inputRef.current.value);
  return (
    <DatePickerDialog onConfirm={handleConfirm} onDismiss={onDismiss}>
      <input
        ref={inputRef}
        type="date"
        required
        aria-label={t('panchang.chooseDate')}
        defaultValue={date}
        min={minDate}
        max={maxDate}
        style={{
          padding: spacing.sm,
          font: `18px ${fontFamilies.sans}`,
          color: colors.onSurface,
          background: colors.background,
          border: `1px solid ${colors.outline}`,
          borderRadius: radii.md,
        }}
      />
    </DatePickerDialog>
  );
}
