import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { type IsoDate, toIsoDate } from '@/lib/dates';
import type { DateTimePickerProps } from '@/services/DeviceDateTimePicker';
import { useServices } from '@/services/ServicesContext';

import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';

// No time zone changed its clocks on this date, so every time of day exists on it.
const TIME_PICKER_DATE = '2024-01-10';

/** The library reopens its dialog whenever a prop changes, so this renders it once. */
function AndroidPickerDialog(props: DateTimePickerProps): ReactNode {
  const { DateTimePicker } = useServices();
  const [dialog] = useState(() => <DateTimePicker {...props} />);
  return dialog;
}

function InlinePickerSheet(props: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [value, setValue] = useState(props.value);
  return (
    <Sheet title={props.label} onClose={props.onDismiss} hasNativeGestures>
      <Column align="center">
        <DateTimePicker {...props} value={value} onChange={setValue} />
      </Column>
      <Button label={t('common.done')} onPress={() => props.onChange(value)} />
    </Sheet>
  );
}

const PickerSheet = Platform.OS === 'android' ? AndroidPickerDialog : InlinePickerSheet;

interface ValueSheetProps {
  title: string;
  value: string;
  onConfirm: (value: string) => void;
  /** Called before a confirmation too. */
  onClose: () => void;
}

interface DateSheetProps extends ValueSheetProps {
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
}

/** The system date picker, for a YYYY-MM-DD value. */
export function DateSheet({
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}: DateSheetProps): ReactNode {
  return (
    <PickerSheet
      mode="date"
      label={title}
      value={dayjs(value).toDate()}
      minimumDate={minimumDate ? dayjs(minimumDate).toDate() : undefined}
      maximumDate={maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined}
      onDismiss={onClose}
      onChange={(date) => {
        onClose();
        onConfirm(toIsoDate(date));
      }}
    />
  );
}

/** The system time picker, for an HH:mm value. */
export function TimeSheet({ title, value, onConfirm, onClose }: ValueSheetProps): ReactNode {
  return (
    <PickerSheet
      mode="time"
      label={title}
      value={dayjs(`${TIME_PICKER_DATE}T${value}`).toDate()}
      onDismiss={onClose}
      onChange={(date) => {
        onClose();
        onConfirm(dayjs(date).format('HH:mm'));
      }}
    />
  );
}
