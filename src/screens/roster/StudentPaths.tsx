import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PathSummary } from '@/api/generated';
import {
  Card,
  CardSkeleton,
  Column,
  ProgressBar,
  QueryView,
  Row,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useStudentPaths } from '@/queries/paths';

function PathProgressRow({ path }: { path: PathSummary }): ReactNode {
  const { t } = useTranslation();
  const { title, completedStepCount, stepCount, nextStep } = path;
  return (
    <Column gap="xs">
      <Row>
        <Text flex>{title}</Text>
        <Text variant="secondary" color={nextStep ? 'muted' : 'success'}>
          {nextStep ? t('paths.fraction', { completedStepCount, stepCount }) : t('paths.complete')}
        </Text>
      </Row>
      <ProgressBar label={title} fraction={completedStepCount / stepCount} />
    </Column>
  );
}

export function StudentPaths({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView
      compact
      query={useStudentPaths(studentId)}
      skeleton={<CardSkeleton heights={[140]} />}
    >
      {(paths) =>
        paths.length > 0 && (
          <Card>
            <SectionHeader title={t('paths.title')} />
            {paths.map((path) => (
              <PathProgressRow key={path.id} path={path} />
            ))}
          </Card>
        )
      }
    </QueryView>
  );
}
