import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { ClassResponse } from '@/api/generated';
import { ClassAgenda } from '@/components/classes/ClassAgenda';
import { DaySelector } from '@/components/classes/DaySelector';
import { EmptyTimetable } from '@/components/classes/EmptyTimetable';
import { NextWeekPrompt } from '@/components/classes/NextWeekPrompt';
import { RecentSessions } from '@/components/RecentSessions';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import {
  Button,
  EmptyState,
  ListSkeleton,
  PageTitle,
  QueryView,
  ScrollContent,
  SegmentedControl,
} from '@/components/ui';
import { useSelectedDate } from '@/hooks/useSelectedDate';
import { isOwnClass } from '@/lib/classes';
import { usePrefetchNextWeek, useWeekClasses } from '@/queries/classes';
import { useClassSeries } from '@/queries/classSeries';

const FILTERS = ['filterMine', 'filterAll'] as const;
// In a shorter window, the artwork would move Choose classes out of view.
const MIN_ARTWORK_WINDOW_HEIGHT = 840;

export function MyTrainingScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const windowHeight = useWindowDimensions().height;
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('filterMine');
  const [selectedDate, selectDate] = useSelectedDate();
  const weekQuery = useWeekClasses(selectedDate);
  const seriesQuery = useClassSeries();
  usePrefetchNextWeek(selectedDate);

  const isFiltered = filter === 'filterMine';
  const weekClasses = (weekQuery.data ?? []).filter((item) => !isFiltered || isOwnClass(item));
  const hasNoPicks = seriesQuery.data?.every((series) => !series.isPicked);
  const chooseAction = {
    label: t('myTraining.choose'),
    onPress: () => navigation.navigate('ChooseClasses'),
  };

  function renderAgenda(classes: ClassResponse[]): ReactNode {
    const isEmpty = classes.length === 0;
    if (isEmpty && seriesQuery.isLoading) {
      return <ListSkeleton />;
    }
    if (isEmpty && seriesQuery.data?.length === 0) {
      return <EmptyTimetable />;
    }
    if (isEmpty && isFiltered && hasNoPicks) {
      return (
        <EmptyState
          compact={windowHeight < MIN_ARTWORK_WINDOW_HEIGHT}
          icon="star"
          title={t('myTraining.chooseTitle')}
          message={t('myTraining.chooseMessage')}
          action={{ ...chooseAction, variant: 'primary' }}
        />
      );
    }
    return (
      <>
        <ClassAgenda classes={classes} action={chooseAction} />
        <NextWeekPrompt
          classes={classes}
          message={t('myTraining.noneLeftMessage')}
          selectedDate={selectedDate}
          onSelectDate={selectDate}
        />
        {isEmpty && <Button variant="text" size="small" {...chooseAction} />}
      </>
    );
  }

  return (
    <Screen header={<TabHeader />}>
      <ScrollContent>
        <PageTitle
          title={t('myTraining.title')}
          action={
            <Button
              size="small"
              icon="add"
              label={t('training.logSession')}
              onPress={() => navigation.navigate('SessionLog')}
            />
          }
        />
        <SegmentedControl
          label={t('myTraining.filter')}
          options={FILTERS}
          getOptionLabel={(option) => t(`myTraining.${option}`)}
          value={filter}
          onChange={setFilter}
        />
        <DaySelector classes={weekClasses} selectedDate={selectedDate} onSelectDate={selectDate} />
        <QueryView query={weekQuery}>
          {() => renderAgenda(weekClasses.filter((item) => item.date >= selectedDate))}
        </QueryView>
        <RecentSessions maxCount={3} />
      </ScrollContent>
    </Screen>
  );
}
