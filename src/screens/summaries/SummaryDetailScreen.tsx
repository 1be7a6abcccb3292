import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SummaryResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { SummaryFigures, useSummaryTitle } from '@/components/SummaryFigures';
import {
  Badge,
  Card,
  EmptyState,
  QueryList,
  Row,
  RowContent,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import { useSummary, useSummaryParticipants } from '@/queries/summaries';

function SummaryHeader({ summary }: { summary: SummaryResponse }): ReactNode {
  const { t } = useTranslation();
  const title = useSummaryTitle(summary);
  return (
    <>
      <Card highlighted>
        <Row>
          <Badge label={t(`summaries.periods.${summary.period}`)} />
        </Row>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <SummaryFigures summary={summary} />
      </Card>
      <SectionHeader title={t('summaries.whoTrained')} />
    </>
  );
}

export function SummaryDetailScreen({
  navigation,
  route,
}: ScreenProps<'SummaryDetail'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const summaryQuery = useSummary(route.params.summaryId);
  const participantsQuery = useSummaryParticipants(route.params.summaryId);
  const header = <StackHeader title={t('summaries.summary')} />;
  return (
    <QueryScreen query={summaryQuery} fallbackHeader={header}>
      {(summary) => (
        <Screen header={header}>
          <QueryList
            query={participantsQuery}
            header={<SummaryHeader summary={summary} />}
            emptyState={
              <EmptyState
                compact
                icon="moon-outline"
                title={t('summaries.nobodyTitle')}
                message={t('summaries.nobodyMessage')}
              />
            }
            renderItem={({ person, sessionCount, rollCount, durationMin }) => (
              <Card
                onPress={
                  person.role === 'coach'
                    ? undefined
                    : () => navigation.navigate('StudentDetail', { studentId: person.id })
                }
              >
                <RowContent
                  leading={<Avatar person={person} />}
                  title={person.displayName}
                  subtitle={`${t('training.sessionCount', { count: sessionCount })} · ${t('training.rollCount', { count: rollCount })}`}
                  trailing={<Badge label={formatter.formatDuration(durationMin)} />}
                />
              </Card>
            )}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
