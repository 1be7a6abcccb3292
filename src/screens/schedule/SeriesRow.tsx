import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SeriesResponse } from '@/api/generated';
import { ClassRow } from '@/components/classes/ClassRow';
import { ActionSheet, Button, Icon } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatter } from '@/hooks/useFormatter';
import { useGymToday } from '@/hooks/useGymToday';
import { useExtendSeries } from '@/queries/classSeries';
import { showToast } from '@/stores/toast';

interface SeriesRowProps {
  series: SeriesResponse;
  onEnd: () => void;
}

export function SeriesRow({ series, onEnd }: SeriesRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getErrorMessage = useErrorMessage();
  const today = useGymToday();
  const extendSeries = useExtendSeries(() => showToast(t('series.extended')));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasExtendButton = series.isRunningOut || extendSeries.isPending;
  const recurrence = t('classes.everyWeekday', {
    weekday: formatter.formatWeekday(series.weekday, 'weekdayLong'),
    time: formatter.formatTime(series.startTime),
  });

  function describeLastDate(): string {
    const date = formatter.formatDate(series.lastDate, 'weekdayMonthDay');
    if (series.isEnded) {
      return t('series.endsOn', { date });
    }
    if (series.isRunningOut) {
      return t(series.lastDate < today ? 'series.ranOutOn' : 'series.runsOutOn', { date });
    }
    return t('series.runsUntil', { date: formatter.formatDate(series.lastDate, 'monthDay') });
  }

  function requestExtension(): void {
    extendSeries.mutate(
      { body: { series: [series] } },
      { onError: (error) => showToast(getErrorMessage(error), 'danger') },
    );
  }

  return (
    <>
      <ClassRow
        item={series}
        subtitle={describeLastDate()}
        subtitleColor={series.isRunningOut ? 'warning' : 'muted'}
        onPress={() => setIsMenuOpen(true)}
        trailing={!hasExtendButton && <Icon name="ellipsis-horizontal" color="muted" />}
        action={
          hasExtendButton && (
            <Button
              size="small"
              variant="secondary"
              label={t('series.extend')}
              accessibilityLabel={`${t('series.extend')}, ${series.name}, ${recurrence}`}
              isBusy={extendSeries.isPending}
              onPress={requestExtension}
            />
          )
        }
      />
      {isMenuOpen && (
        <ActionSheet
          title={series.name}
          subtitle={recurrence}
          actions={[
            !series.isEnded && {
              icon: 'calendar-outline',
              label: t('series.extendOne'),
              onPress: requestExtension,
            },
            {
              icon: 'stop-circle-outline',
              label: t('series.end'),
              isDestructive: true,
              onPress: onEnd,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
