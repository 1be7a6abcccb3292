import { useState } from 'react';

import type { IsoDate } from '@/lib/dates';

import { useGymToday } from './useGymToday';

/**
 * The selected day of a timetable. Tabs stay mounted for days, so the selection resets to today
 * when the gym's date changes.
 */
export function useSelectedDate(initialDate?: IsoDate): [IsoDate, (date: IsoDate) => void] {
  const today = useGymToday();
  const [selection, setSelection] = useState({ date: initialDate ?? today, selectedOn: today });
  const selectedDate = selection.selectedOn === today ? selection.date : today;
  return [selectedDate, (date) => setSelection({ date, selectedOn: today })];
}
