import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassResponse } from '@/api/generated';
import { CoachClassRow } from '@/components/classes/CoachClassRow';
import { EmptySchedule } from '@/components/classes/EmptySchedule';
import { GymTimeNotice } from '@/components/classes/GymTimeNotice';
import { TimetableWarning } from '@/components/classes/TimetableWarning';
import { WeekPager } from '@/components/classes/WeekPager';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import {
  Button,
  CardSkeleton,
  EmptyState,
  PageTitle,
  QueryView,
  ScrollContent,
  SectionHeader,
} from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useSelectedDate } from '@/hooks/useSelectedDate';
import type { IsoDate } from '@/lib/dates';
import type { TabParamList } from '@/navigation/types';
import { usePrefetchNextWeek, useWeekClasses } from '@/queries/classes';
import { useClassSeries } from '@/queries/classSeries';

import { EditClassButton, EditClassSheet } from './EditClassSheet';
import { WeekGrid, WeekGridHeader } from './WeekGrid';

interface DayClassesProps {
  date: IsoDate;
  classes: ClassResponse[];
}

function DayClasses({ date, classes }: DayClassesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [editedClass, setEditedClass] = useState<ClassResponse | null>(null);
  const classCount = t('classes.classCount', { count: classes.length });
  return (
    <>
      <SectionHeader
        variant="label"
        title={`${formatter.formatDate(date, 'weekdayLong')} · ${classCount}`}
        action={{ label: t('series.title'), onPress: () => navigation.navigate('WeeklyClasses') }}
      />
      {classes.map((classSession) => (
        <CoachClassRow
          key={classSession.id}
          classSession={classSession}
          action={<EditClassButton classSession={classSession} onPress={setEditedClass} />}
        />
      ))}
      {classes.length === 0 && (
        <EmptyState
          compact
          icon="cafe-outline"
          title={t('classes.noneOnDay')}
          message={t('schedule.freeDayMessage')}
        />
      )}
      {editedClass && (
        <EditClassSheet initialClass={editedClass} onClose={() => setEditedClass(null)} />
      )}
    </>
  );
}

function WeekSchedule({ initialDate }: { initialDate?: IsoDate }): ReactNode {
  const [selectedDate, selectDate] = useSelectedDate(initialDate);
  const weekQuery = useWeekClasses(selectedDate);
  usePrefetchNextWeek(selectedDate);
  return (
    <>
      <GymTimeNotice />
      <WeekPager keepsWeekday selectedDate={selectedDate} onSelectDate={selectDate} />
      <WeekGridHeader selectedDate={selectedDate} onSelectDate={selectDate} />
      <QueryView query={weekQuery} skeleton={<CardSkeleton heights={[280, 70, 70]} />}>
        {(classes) => (
          <>
            <WeekGrid classes={classes} selectedDate={selectedDate} />
            <DayClasses
              date={selectedDate}
              classes={classes.filter((classSession) => classSession.date === selectedDate)}
            />
          </>
        )}
      </QueryView>
      <TimetableWarning />
    </>
  );
}

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addedClass = useRoute<RouteProp<TabParamList, 'Schedule'>>().params?.addedClass;
  const isEmpty = useClassSeries().data?.length === 0;
  const addButton = (
    <Button
      size="small"
      icon="add"
      label={t('schedule.addClass')}
      onPress={() => navigation.navigate('AddClass')}
    />
  );
  return (
    <Screen header={<TabHeader />}>
      <ScrollContent>
        <PageTitle title={t('schedule.title')} action={!isEmpty && addButton} />
        {isEmpty ? (
          <EmptySchedule />
        ) : (
          <WeekSchedule key={addedClass?.id} initialDate={addedClass?.date} />
        )}
      </ScrollContent>
    </Screen>
  );
}
