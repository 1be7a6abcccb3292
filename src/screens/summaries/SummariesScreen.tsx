import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryPeriod, type SummaryResponse } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { SummaryFigures, useSummaryTitle } from '@/components/SummaryFigures';
import {
  Card,
  CardSkeleton,
  Chevron,
  EmptyState,
  QueryList,
  RowContent,
  SegmentedControl,
} from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useSummaries } from '@/queries/summaries';

import { SessionTrendCard } from './SessionTrendCard';

const DUE_TIME = '22:00';

function SummaryCard({
  summary,
  isLatest,
}: {
  summary: SummaryResponse;
  isLatest: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const title = useSummaryTitle(summary);
  return (
    <Card
      highlighted={isLatest}
      gap="sm"
      onPress={() => navigation.navigate('SummaryDetail', { summaryId: summary.id })}
    >
      <RowContent title={title} trailing={<Chevron />} />
      <SummaryFigures summary={summary} />
    </Card>
  );
}

export function SummariesScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [period, setPeriod] = useState<SummaryPeriod>('day');
  const summariesQuery = useSummaries(period);
  return (
    <Screen header={<StackHeader title={t('summaries.title')} />}>
      <QueryList
        query={summariesQuery}
        header={
          <>
            <SegmentedControl
              label={t('progress.period')}
              options={Object.values(SummaryPeriod)}
              getOptionLabel={(option) => t(`summaries.periods.${option}`)}
              value={period}
              onChange={setPeriod}
            />
            <SessionTrendCard summaries={summariesQuery.data ?? []} />
          </>
        }
        skeleton={<CardSkeleton heights={[150, 150, 150]} />}
        renderItem={(summary, previousSummary) => (
          <SummaryCard summary={summary} isLatest={!previousSummary} />
        )}
        emptyState={
          <EmptyState
            icon="newspaper"
            title={t('summaries.emptyTitle')}
            message={t(`summaries.emptyMessages.${period}`, {
              time: formatter.formatTime(DUE_TIME),
            })}
          />
        }
      />
    </Screen>
  );
}
