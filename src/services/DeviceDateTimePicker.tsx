import NativePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { colors } from '@/theme';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

/** A system dialog on Android, and an inline control on iOS. */
export function DeviceDateTimePicker({
  label,
  onChange,
  ...pickerProps
}: DateTimePickerProps): ReactNode {
  const iosDisplay = pickerProps.mode === 'date' ? 'inline' : 'spinner';
  return (
    <NativePicker
      {...pickerProps}
      accessibilityLabel={label}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      themeVariant="dark"
      accentColor={colors.accent}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}
