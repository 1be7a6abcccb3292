import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SeriesResponse } from '@/api/generated';
import { EmptySchedule } from '@/components/classes/EmptySchedule';
import { GymTimeNotice } from '@/components/classes/GymTimeNotice';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Button, ConfirmSheet, QueryView, ScrollContent, SectionHeader } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { groupBy } from '@/lib/arrays';
import { SERIES_WEEK_COUNT } from '@/lib/classes';
import { useClassSeries, useExtendSeries } from '@/queries/classSeries';
import { showToast } from '@/stores/toast';

import { EndSeriesSheet } from './EndSeriesSheet';
import { SeriesRow } from './SeriesRow';

interface ExtendAllSheetProps {
  seriesList: SeriesResponse[];
  onClose: () => void;
}

function ExtendAllSheet({ seriesList, onClose }: ExtendAllSheetProps): ReactNode {
  const { t } = useTranslation();
  const extendSeries = useExtendSeries(() => {
    showToast(t('series.extended'));
    onClose();
  });
  return (
    <ConfirmSheet
      variant="primary"
      title={t('series.extendAllTitle', { count: seriesList.length })}
      message={t('series.extendAllMessage', { classCount: seriesList.length * SERIES_WEEK_COUNT })}
      confirmLabel={t('series.extendOne')}
      isBusy={extendSeries.isPending}
      error={extendSeries.error}
      onConfirm={() => extendSeries.mutate({ body: { series: seriesList } })}
      onClose={onClose}
    />
  );
}

export function WeeklyClassesScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const seriesQuery = useClassSeries();
  const [seriesToExtend, setSeriesToExtend] = useState<SeriesResponse[] | null>(null);
  const [seriesToEnd, setSeriesToEnd] = useState<SeriesResponse | null>(null);
  const activeSeries = seriesQuery.data?.filter((series) => !series.isEnded) ?? [];

  /** The series that are running out come first, then the others by weekday. */
  function renderSections(seriesList: SeriesResponse[]): ReactNode {
    const sortedSeries = [...seriesList].sort(
      (first, second) => Number(second.isRunningOut) - Number(first.isRunningOut),
    );
    const sections = groupBy(sortedSeries, ({ isRunningOut, weekday }) =>
      isRunningOut ? t('series.runningOutTitle') : formatter.formatWeekday(weekday, 'weekdayLong'),
    );
    return sections.map(([title, sectionSeries]) => (
      <Fragment key={title}>
        <SectionHeader variant="label" title={title} />
        {sectionSeries.map((series) => (
          <SeriesRow key={series.id} series={series} onEnd={() => setSeriesToEnd(series)} />
        ))}
      </Fragment>
    ));
  }

  return (
    <Screen
      header={<StackHeader title={t('series.title')} />}
      footer={
        activeSeries.length > 0 && (
          <Button label={t('series.extendAll')} onPress={() => setSeriesToExtend(activeSeries)} />
        )
      }
    >
      <ScrollContent>
        <GymTimeNotice />
        <QueryView query={seriesQuery}>
          {(seriesList) => (seriesList.length > 0 ? renderSections(seriesList) : <EmptySchedule />)}
        </QueryView>
      </ScrollContent>
      {seriesToExtend && (
        <ExtendAllSheet seriesList={seriesToExtend} onClose={() => setSeriesToExtend(null)} />
      )}
      {seriesToEnd && <EndSeriesSheet series={seriesToEnd} onClose={() => setSeriesToEnd(null)} />}
    </Screen>
  );
}
