import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SeriesResponse } from '@/api/generated';
import { EmptyTimetable } from '@/components/classes/EmptyTimetable';
import { GymTimeNotice } from '@/components/classes/GymTimeNotice';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Button, ListCard, QueryView, ScrollContent, SectionHeader, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { groupBy } from '@/lib/arrays';
import type { ScreenProps } from '@/navigation/types';
import { useClassSeries } from '@/queries/classSeries';

import { ClassPickSwitch } from './ClassPickSwitch';

function WeeklyTimetable({ seriesList }: { seriesList: SeriesResponse[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function describeSeries({ name, type, startTime, durationMin }: SeriesResponse): string {
    const typeLabel = t(`classTypes.${type}`);
    const facts = [formatter.formatTime(startTime), formatter.formatDuration(durationMin)];
    return (name.includes(typeLabel) ? facts : [...facts, typeLabel]).join(' · ');
  }

  return (
    <>
      <Text color="muted">{t('myTraining.chooseHint')}</Text>
      <GymTimeNotice />
      {groupBy(seriesList, (series) => series.weekday).map(([weekday, daySeries]) => (
        <Fragment key={weekday}>
          <SectionHeader variant="label" title={formatter.formatWeekday(weekday, 'weekdayLong')} />
          <ListCard>
            {daySeries.map((series) => (
              <ClassPickSwitch
                key={series.id}
                seriesId={series.id}
                isPicked={series.isPicked}
                title={series.name}
                subtitle={describeSeries(series)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}

export function ChooseClassesScreen({ navigation }: ScreenProps<'ChooseClasses'>): ReactNode {
  const { t } = useTranslation();
  const seriesQuery = useClassSeries();
  const pickCount = seriesQuery.data?.filter((series) => series.isPicked).length;
  const doneLabel = pickCount
    ? `${t('common.done')} · ${t('myTraining.chosenCount', { count: pickCount })}`
    : t('common.done');
  return (
    <Screen
      header={<StackHeader title={t('myTraining.choose')} />}
      footer={<Button label={doneLabel} onPress={navigation.goBack} />}
    >
      <ScrollContent>
        <QueryView query={seriesQuery}>
          {(seriesList) =>
            seriesList.length > 0 ? <WeeklyTimetable seriesList={seriesList} /> : <EmptyTimetable />
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
