import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { TrainingLogCard } from '@/components/TrainingLogCard';
import { EmptyState, QueryList } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useStudent, useStudentLogs } from '@/queries/students';

export function StudentLogsScreen({ route }: ScreenProps<'StudentLogs'>): ReactNode {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const name = useStudent(studentId).data?.student.displayName;
  const logsQuery = useStudentLogs(studentId);
  return (
    <Screen header={<StackHeader title={name ?? t('roster.trainingLog')} />}>
      <QueryList
        query={logsQuery}
        renderItem={(log) => <TrainingLogCard isReadOnly log={log} />}
        emptyState={
          <EmptyState
            icon="journal"
            title={t('roster.noSessions')}
            message={t('roster.noSessionsMessage')}
          />
        }
      />
    </Screen>
  );
}
