import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassAgenda } from '@/components/classes/ClassAgenda';
import { DaySelector } from '@/components/classes/DaySelector';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { EmptyState, QueryView, ScrollContent } from '@/components/ui';
import { useSelectedDate } from '@/hooks/useSelectedDate';
import type { ScreenProps } from '@/navigation/types';
import { useDayClasses, useWeekClasses } from '@/queries/classes';

/** The gym's classes day by day, for finding a replacement for a cancelled class in any view. */
export function DayClassesScreen({ route }: ScreenProps<'DayClasses'>): ReactNode {
  const { t } = useTranslation();
  const [selectedDate, selectDate] = useSelectedDate(route.params.date);
  const weekClasses = useWeekClasses(selectedDate).data ?? [];
  const dayQuery = useDayClasses(selectedDate);
  return (
    <Screen header={<StackHeader title={t('myTraining.filterAll')} />}>
      <ScrollContent>
        <DaySelector
          keepsWeekday
          classes={weekClasses}
          selectedDate={selectedDate}
          onSelectDate={selectDate}
        />
        <QueryView query={dayQuery}>
          {(classes) =>
            classes.length > 0 ? (
              <ClassAgenda classes={classes} />
            ) : (
              <EmptyState
                icon="calendar"
                title={t('classes.noneOnDay')}
                message={t('myTraining.noneLeftMessage')}
              />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
