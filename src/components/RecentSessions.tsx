import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTrainingLogs } from '@/queries/trainingLogs';

import { TrainingLogCard } from './TrainingLogCard';
import { EmptyState, ListSkeleton, QueryView, SectionHeader } from './ui';

export function RecentSessions({ maxCount }: { maxCount: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logsQuery = useTrainingLogs();
  return (
    <>
      <SectionHeader
        title={t('history.recent')}
        action={{ label: t('history.title'), onPress: () => navigation.navigate('History') }}
      />
      <QueryView compact query={logsQuery} skeleton={<ListSkeleton rowCount={maxCount} />}>
        {(logs) =>
          logs.length > 0 ? (
            logs.slice(0, maxCount).map((log) => <TrainingLogCard key={log.id} log={log} />)
          ) : (
            <EmptyState
              compact
              icon="journal-outline"
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
            />
          )
        }
      </QueryView>
    </>
  );
}
