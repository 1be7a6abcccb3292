import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassResponse } from '@/api/generated';
import { ClassAgenda } from '@/components/classes/ClassAgenda';
import { DaySelector } from '@/components/classes/DaySelector';
import { EmptyTimetable } from '@/components/classes/EmptyTimetable';
import { NextWeekPrompt } from '@/components/classes/NextWeekPrompt';
import { QueryView, SegmentedControl } from '@/components/ui';
import { useSelectedDate } from '@/hooks/useSelectedDate';
import { findReservation } from '@/lib/classes';
import { usePrefetchNextWeek, useWeekClasses } from '@/queries/classes';
import { useClassSeries } from '@/queries/classSeries';

const FILTERS = ['filterKids', 'filterAll'] as const;

/** One week of classes, each showing and booking the spot of `childId`. */
export function ChildTimetable({ childId }: { childId: string }): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('filterKids');
  const [selectedDate, selectDate] = useSelectedDate();
  const weekQuery = useWeekClasses(selectedDate);
  const seriesList = useClassSeries().data;
  usePrefetchNextWeek(selectedDate);

  const hasNoKidsClasses = seriesList?.every((series) => series.type !== 'kids');
  const showsAllClasses = filter === 'filterAll' || hasNoKidsClasses === true;
  const weekClasses = (weekQuery.data ?? []).filter(
    (item) => showsAllClasses || item.type === 'kids' || findReservation(item, childId),
  );

  function renderAgenda(classes: ClassResponse[]): ReactNode {
    if (classes.length === 0 && seriesList?.length === 0) {
      return <EmptyTimetable />;
    }
    return (
      <>
        <ClassAgenda key={childId} classes={classes} childId={childId} />
        <NextWeekPrompt
          classes={classes}
          message={t('family.noneLeftMessage')}
          selectedDate={selectedDate}
          onSelectDate={selectDate}
        />
      </>
    );
  }

  return (
    <>
      {!hasNoKidsClasses && (
        <SegmentedControl
          label={t('myTraining.filter')}
          options={FILTERS}
          getOptionLabel={(option) => t(`family.${option}`)}
          value={filter}
          onChange={setFilter}
        />
      )}
      <DaySelector classes={weekClasses} selectedDate={selectedDate} onSelectDate={selectDate} />
      <QueryView query={weekQuery}>
        {() => renderAgenda(weekClasses.filter((item) => item.date >= selectedDate))}
      </QueryView>
    </>
  );
}
