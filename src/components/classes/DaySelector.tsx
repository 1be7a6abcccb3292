import type { ReactNode } from 'react';

import type { ClassResponse } from '@/api/generated';

import { GymTimeNotice } from './GymTimeNotice';
import { WeekPager, type WeekPagerProps } from './WeekPager';
import { WeekStrip } from './WeekStrip';

interface DaySelectorProps extends WeekPagerProps {
  /** The classes of the selected week. Their days get a dot. */
  classes: ClassResponse[];
}

/** Selects the week and the day of a timetable. */
export function DaySelector({ classes, keepsWeekday, ...selection }: DaySelectorProps): ReactNode {
  return (
    <>
      <WeekPager {...selection} keepsWeekday={keepsWeekday} />
      <WeekStrip {...selection} classDates={classes.map((item) => item.date)} />
      <GymTimeNotice />
    </>
  );
}
