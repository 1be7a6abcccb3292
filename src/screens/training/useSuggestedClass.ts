import type { ClassResponse } from '@/api/generated';
import { useNow, useToday } from '@/hooks/useClock';
import { suggestClassToLog } from '@/lib/classes';
import type { IsoDate } from '@/lib/dates';
import { useDayClasses } from '@/queries/classes';
import { useTrainingLogs } from '@/queries/trainingLogs';

/** Returns the user's booked or picked class on `date`, or today, that has no log yet. */
export function useSuggestedClass(date: IsoDate | undefined): ClassResponse | undefined {
  const today = useToday();
  const now = useNow();
  const classes = useDayClasses(date ?? today).data ?? [];
  const logs = useTrainingLogs().data ?? [];
  const unloggedClasses = classes.filter(({ id }) => logs.every((log) => log.classId !== id));
  return suggestClassToLog(unloggedClasses, now);
}
