import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, DateSheet } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { addDays, type IsoDate } from '@/lib/dates';

interface DateChipsProps {
  /** Null means today. */
  value: IsoDate | null;
  onChange: (date: IsoDate | null) => void;
}

export function DateChips({ value, onChange }: DateChipsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = value ?? today;
  const yesterday = addDays(today, -1);
  const isOtherDate = date !== today && date !== yesterday;
  return (
    <ChipGroup>
      <Chip
        role="radio"
        label={t('format.today')}
        isSelected={date === today}
        onPress={() => onChange(null)}
      />
      <Chip
        role="radio"
        label={t('format.yesterday')}
        isSelected={date === yesterday}
        onPress={() => onChange(yesterday)}
      />
      <Chip
        role="radio"
        icon="calendar-outline"
        label={isOtherDate ? formatter.formatRelativeDate(date, today) : t('training.otherDate')}
        isSelected={isOtherDate}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateSheet
          title={t('training.date')}
          value={date}
          maximumDate={today}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ChipGroup>
  );
}
