import { useFormatter } from '@/hooks/useFormatter';
import { addDays, DAYS_PER_WEEK, type IsoDate } from '@/lib/dates';

export function useWeekLabel(): (weekStart: IsoDate) => string {
  const formatter = useFormatter();
  return (weekStart) => formatter.formatDateRange(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1));
}
