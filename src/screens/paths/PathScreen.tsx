import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PathResponse, PathStepResponse } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Card,
  CardSkeleton,
  FadeIn,
  IconTile,
  QueryView,
  RowContent,
  ScrollContent,
  Text,
} from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useMe } from '@/queries/me';
import { usePath } from '@/queries/paths';
import { showToast } from '@/stores/toast';

import { ExpandedStep } from './ExpandedStep';
import { PathCover } from './PathCover';
import { PathMenu } from './PathMenu';
import { StepRow } from './StepRow';

interface PathContentProps {
  path: PathResponse;
  initialStepId: string | undefined;
}

function PathContent({ path, initialStepId }: PathContentProps): ReactNode {
  const { t } = useTranslation();
  const { steps, xpPerStep: xp } = path;
  const remainingSteps = steps.filter((step) => !step.isCompleted);
  const counts = {
    stepCount: steps.length,
    completedStepCount: steps.length - remainingSteps.length,
  };
  const [expandedStepId, setExpandedStepId] = useState(initialStepId ?? remainingSteps[0]?.id);

  function handleCompleted(completedStep: PathStepResponse): void {
    const otherSteps = remainingSteps.filter((step) => step.id !== completedStep.id);
    const nextStep = otherSteps.find((step) => step.number > completedStep.number) ?? otherSteps[0];
    showToast(nextStep ? t('paths.stepCompleted', { xp }) : t('paths.pathCompleted', { xp }));
    setExpandedStepId(nextStep?.id);
  }

  return (
    <>
      <PathCover
        path={{ ...path, ...counts }}
        label={`${path.coach.displayName} · ${t('paths.stepCount', { count: steps.length })}`}
      />
      {path.description ? <Text color="muted">{path.description}</Text> : null}
      {remainingSteps.length === 0 && (
        <Card>
          <RowContent
            leading={<IconTile name="ribbon" color="success" />}
            title={t('paths.complete')}
            subtitle={t('paths.completeMessage')}
          />
        </Card>
      )}
      {steps.map((step) =>
        step.id === expandedStepId ? (
          <FadeIn key={step.id}>
            <ExpandedStep step={step} xp={xp} onCompleted={() => handleCompleted(step)} />
          </FadeIn>
        ) : (
          <StepRow key={step.id} step={step} xp={xp} onPress={() => setExpandedStepId(step.id)} />
        ),
      )}
    </>
  );
}

export function PathScreen({ route }: ScreenProps<'Path'>): ReactNode {
  const { t } = useTranslation();
  const isCoach = useMe().role === 'coach';
  const pathQuery = usePath(route.params.pathId);
  const menu = isCoach && pathQuery.data && <PathMenu path={pathQuery.data} />;
  return (
    <Screen header={<StackHeader title={t('paths.title')} action={menu} />}>
      <ScrollContent>
        <QueryView query={pathQuery} skeleton={<CardSkeleton heights={[150, 260, 72, 72]} />}>
          {(path) => <PathContent path={path} initialStepId={route.params.stepId} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
