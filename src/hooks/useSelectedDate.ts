import { useState } from 'react';

import type { IsoDate } from '@/lib/dates';

import { useGymToday } from './useGymToday';

/** The selected day of a timetable. While it is the gym's today, it advances at midnight. */
export function useSelectedDate(initialDate?: IsoDate): [IsoDate, (date: IsoDate) => void] {
  const today = useGymToday();
  const [otherDate, setOtherDate] = useState(initialDate === today ? undefined : initialDate);
  return [otherDate ?? today, (date) => setOtherDate(date === today ? undefined : date)];
}
