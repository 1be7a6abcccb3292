import type { IsoDate } from '@/lib/dates';
import { formOptions, Stack } from '@/navigation/Stack';
import { ChooseClassesScreen } from '@/screens/myTraining/ChooseClassesScreen';
import { ClassDetailScreen } from '@/screens/myTraining/ClassDetailScreen';
import { DayClassesScreen } from '@/screens/myTraining/DayClassesScreen';
import { AddClassScreen } from '@/screens/schedule/AddClassScreen';
import { DayRosterScreen } from '@/screens/schedule/DayRosterScreen';
import { WeeklyClassesScreen } from '@/screens/schedule/WeeklyClassesScreen';

export type ScheduleParams = {
  AddClass: undefined;
  ChooseClasses: undefined;
  ClassDetail: { classId: string };
  DayClasses: { date: IsoDate };
  DayRoster: { date: IsoDate; classId?: string };
  WeeklyClasses: undefined;
};

export const scheduleRoutes = (
  <>
    <Stack.Screen name="AddClass" getComponent={() => AddClassScreen} options={formOptions} />
    <Stack.Screen name="ChooseClasses" getComponent={() => ChooseClassesScreen} />
    <Stack.Screen name="ClassDetail" getComponent={() => ClassDetailScreen} />
    <Stack.Screen name="DayClasses" getComponent={() => DayClassesScreen} />
    <Stack.Screen name="DayRoster" getComponent={() => DayRosterScreen} />
    <Stack.Screen name="WeeklyClasses" getComponent={() => WeeklyClassesScreen} />
  </>
);
