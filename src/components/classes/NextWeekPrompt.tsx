import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassResponse } from '@/api/generated';
import { EmptyState } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useGymToday } from '@/hooks/useGymToday';
import { getClassPhase } from '@/lib/classes';
import { addDays, DAYS_PER_WEEK, getWeekStart, type IsoDate } from '@/lib/dates';

interface NextWeekPromptProps {
  /** The classes of the agenda above the prompt. */
  classes: ClassResponse[];
  message: string;
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

/** Renders only if the agenda is empty, or every class of the current week has begun. */
export function NextWeekPrompt({
  classes,
  message,
  selectedDate,
  onSelectDate,
}: NextWeekPromptProps): ReactNode {
  const { t } = useTranslation();
  const today = useGymToday();
  const now = useNow();
  const weekStart = getWeekStart(selectedDate);
  const isCurrentWeekOver =
    weekStart === getWeekStart(today) &&
    classes.every((item) => getClassPhase(item, now) !== 'upcoming');
  return (
    (classes.length === 0 || isCurrentWeekOver) && (
      <EmptyState
        compact
        icon="calendar-outline"
        title={t('myTraining.noneLeftTitle')}
        message={message}
        action={{
          label: t('myTraining.seeNextWeek'),
          onPress: () => onSelectDate(addDays(weekStart, DAYS_PER_WEEK)),
        }}
      />
    )
  );
}
