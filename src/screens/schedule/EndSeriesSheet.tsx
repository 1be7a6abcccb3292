import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SeriesResponse } from '@/api/generated';
import {
  Button,
  CardSkeleton,
  DateSheet,
  ErrorNotice,
  Notice,
  QueryView,
  SelectField,
  Sheet,
  Text,
} from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useGymToday } from '@/hooks/useGymToday';
import { useEndSeries, useSeriesEndPreview } from '@/queries/classSeries';
import { showToast } from '@/stores/toast';

import { NotifiedCount } from './NotifiedCount';

interface EndSeriesSheetProps {
  series: SeriesResponse;
  onClose: () => void;
}

/** Ends a series from a chosen date. The button appears only with the counts for that date. */
export function EndSeriesSheet({ series, onClose }: EndSeriesSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useGymToday();
  const [fromDate, setFromDate] = useState(today);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const previewQuery = useSeriesEndPreview(series.id, fromDate);
  const endSeries = useEndSeries();

  function handleEnded(): void {
    showToast(t('series.ended'));
    onClose();
  }

  function requestEnd(): void {
    endSeries.mutate({ path: { id: series.id }, body: { fromDate } }, { onSuccess: handleEnded });
  }

  return (
    <Sheet
      title={t('series.endTitle', {
        name: series.name,
        weekday: formatter.formatWeekday(series.weekday, 'weekdayLong'),
      })}
      onClose={onClose}
    >
      <Text color="muted">{t('series.endMessage')}</Text>
      <SelectField
        icon="calendar-outline"
        label={t('series.endFrom')}
        valueLabel={formatter.formatRelativeDate(fromDate, today)}
        onPress={() => setIsPickingDate(true)}
      />
      <QueryView compact query={previewQuery} skeleton={<CardSkeleton heights={[138]} />}>
        {({ classCount, notifiedMemberCount }) => (
          <>
            <Notice tone="warning" message={t('series.endCount', { count: classCount })} />
            <NotifiedCount count={notifiedMemberCount} />
            <ErrorNotice error={endSeries.error} />
            <Button
              variant="danger"
              label={t('series.end')}
              isBusy={endSeries.isPending}
              onPress={requestEnd}
            />
          </>
        )}
      </QueryView>
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
      {isPickingDate && (
        <DateSheet
          title={t('series.endFrom')}
          value={fromDate}
          minimumDate={today}
          onConfirm={setFromDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Sheet>
  );
}
