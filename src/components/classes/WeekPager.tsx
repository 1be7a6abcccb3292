import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Column, Pager } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useGymToday } from '@/hooks/useGymToday';
import { addDays, DAYS_PER_WEEK, getWeekStart, type IsoDate } from '@/lib/dates';
import { spacing } from '@/theme';

export interface DateSelectionProps {
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

export interface WeekPagerProps extends DateSelectionProps {
  /** Paging keeps the weekday, instead of selecting today or the Monday of the new week. */
  keepsWeekday?: boolean;
}

/** Steps through weeks, and offers Today outside the current one. */
export function WeekPager({ selectedDate, onSelectDate, keepsWeekday }: WeekPagerProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useGymToday();
  const weekStart = getWeekStart(selectedDate);
  const currentWeekStart = getWeekStart(today);

  function getAdjacentWeekDate(direction: -1 | 1): IsoDate {
    const date = addDays(selectedDate, direction * DAYS_PER_WEEK);
    if (keepsWeekday) {
      return date;
    }
    return getWeekStart(date) === currentWeekStart ? today : getWeekStart(date);
  }

  return (
    <Column style={styles.pager}>
      <Pager
        title={formatter.formatDateRange(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1))}
        previousLabel={t('classes.previousWeek')}
        nextLabel={t('classes.nextWeek')}
        onStep={(direction) => onSelectDate(getAdjacentWeekDate(direction))}
        accessory={
          weekStart !== currentWeekStart && (
            <Chip label={t('format.today')} onPress={() => onSelectDate(today)} />
          )
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  pager: { marginVertical: -spacing.sm, marginHorizontal: -spacing.md },
});
