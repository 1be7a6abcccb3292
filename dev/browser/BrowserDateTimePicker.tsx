import { toIsoDate } from '@/lib/dates';
import type { DateTimePickerProps } from '@/services/DeviceDateTimePicker';
import { colors, radii, spacing, typography } from '@/theme';
import dayjs from 'dayjs';
import type { CSSProperties, ReactNode } from 'react';

const inputStyle: CSSProperties = {
  colorScheme: 'dark',
  color: colors.text,
  background: colors.field,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.field,
  padding: spacing.lg,
  fontFamily: typography.heading.fontFamily,
  fontSize: typography.heading.fontSize,
};

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  function handleChange(input: HTMLInputElement): void {
    if (input.validity.valid) {
      onChange(
        dayjs(mode === 'date' ? input.value : `${toIsoDate(value)}T${input.value}`).toDate(),
      );
    }
  }

  return (
    <input
      required
      type={mode}
      aria-label={label}
      defaultValue={mode === 'date' ? toIsoDate(value) : dayjs(value).format('HH:mm')}
      min={minimumDate && toIsoDate(minimumDate)}
      max={maximumDate && toIsoDate(maximumDate)}
      onChange={(event) => handleChange(event.target)}
      style={inputStyle}
    />
  );
}
