import { type ReactNode, useState } from 'react';

import type { PlannedClassResponse, PlanSettings, WeekPlanResponse } from '@/api/generated';
import { CardSkeleton, QueryList } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { IsoDate } from '@/lib/dates';
import type { QueryState } from '@/queries/types';
import {
  useAddPlannedGame,
  useRemovePlannedGame,
  useReplacePlannedGame,
} from '@/queries/weekPlans';
import { showToast } from '@/stores/toast';

import { ChooseGameSheet } from './ChooseGameSheet';
import { PlannedClassCard } from './PlannedClassCard';

interface PlannedClassListProps {
  weekStart: IsoDate;
  planQuery: QueryState<WeekPlanResponse>;
  settings: PlanSettings;
  header: ReactNode;
  emptyState: ReactNode;
}

export function PlannedClassList({
  weekStart,
  planQuery,
  settings,
  ...listProps
}: PlannedClassListProps): ReactNode {
  const getErrorMessage = useErrorMessage();
  const addGame = useAddPlannedGame();
  const removeGame = useRemovePlannedGame();
  const replaceGame = useReplacePlannedGame();
  const [classToFill, setClassToFill] = useState<PlannedClassResponse | null>(null);
  const rows = planQuery.data?.classes.map((item) => ({ ...item, id: item.classSession.id }));
  const errorOptions = { onError: (error: unknown) => showToast(getErrorMessage(error), 'danger') };

  function renderClass(plannedClass: PlannedClassResponse): ReactNode {
    const path = { weekStart, classId: plannedClass.classSession.id };
    return (
      <PlannedClassCard
        plannedClass={plannedClass}
        gamesPerClass={settings.gamesPerClass}
        isDraft={planQuery.data?.isDraft ?? false}
        onChoose={() => setClassToFill(plannedClass)}
        onRemove={(gameId) => removeGame.mutate({ path: { ...path, gameId } }, errorOptions)}
        onReplace={(gameId) => replaceGame.mutate({ path: { ...path, gameId } }, errorOptions)}
        onRestore={(gameId) => addGame.mutate({ path: { ...path, gameId } }, errorOptions)}
      />
    );
  }

  return (
    <>
      <QueryList
        {...listProps}
        query={{ ...planQuery, data: rows }}
        skeleton={<CardSkeleton heights={[130, 230, 230]} />}
        renderItem={renderClass}
      />
      {classToFill && (
        <ChooseGameSheet
          weekStart={weekStart}
          partnerId={settings.partnerId}
          plannedClass={classToFill}
          onClose={() => setClassToFill(null)}
        />
      )}
    </>
  );
}
