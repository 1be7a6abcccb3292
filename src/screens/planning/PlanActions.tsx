import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseApiError } from '@/api/ApiError';
import type { PlanSettings, WeekPlanResponse } from '@/api/generated';
import { Button, ConfirmSheet, ErrorNotice, Notice } from '@/components/ui';
import type { IsoDate } from '@/lib/dates';
import {
  useCommitWeekPlan,
  useDiscardWeekPlan,
  useFillWeekPlan,
  useRefreshWeekPlan,
} from '@/queries/weekPlans';
import { showToast } from '@/stores/toast';

interface PlanFooterProps {
  plan: WeekPlanResponse;
  settings: PlanSettings;
}

/** The next step of the plan: fill, update or commit. */
export function PlanFooter({ plan, settings }: PlanFooterProps): ReactNode {
  const { t } = useTranslation();
  const fillPlan = useFillWeekPlan();
  const refreshPlan = useRefreshWeekPlan();
  const commitPlan = useCommitWeekPlan();
  const path = { weekStart: plan.weekStart };
  const count = plan.classes.length;
  const hasNothingToCommit = plan.classes.every(
    (item) => item.plannedGames.length === 0 && item.currentGames.length === 0,
  );

  if (!plan.isDraft || hasNothingToCommit) {
    const isFull = plan.classes.every((item) => item.currentGames.length >= settings.gamesPerClass);
    return (
      <>
        <ErrorNotice error={fillPlan.error} />
        <Button
          variant={isFull ? 'secondary' : 'primary'}
          icon={isFull ? 'create-outline' : 'color-wand-outline'}
          label={isFull ? t('planning.edit') : t('planning.fill', { count })}
          isBusy={fillPlan.isPending}
          onPress={() => fillPlan.mutate({ path, body: settings })}
        />
      </>
    );
  }
  if (plan.classes.some((item) => item.isOutdated)) {
    return (
      <>
        <Notice tone="danger" message={t('planning.outdatedNotice')} />
        <ErrorNotice error={refreshPlan.error} />
        <Button
          icon="refresh"
          label={t('planning.refresh')}
          isBusy={refreshPlan.isPending}
          onPress={() => refreshPlan.mutate({ path })}
        />
      </>
    );
  }
  // The branch above reports plan_outdated for as long as it applies.
  const isErrorResolved = parseApiError(commitPlan.error).code === 'plan_outdated';
  return (
    <>
      {!isErrorResolved && <ErrorNotice error={commitPlan.error} />}
      <Button
        label={t('planning.commit', { count })}
        isBusy={commitPlan.isPending}
        onPress={() =>
          commitPlan.mutate(
            { path },
            { onSuccess: () => showToast(t('planning.committed', { count })) },
          )
        }
      />
    </>
  );
}

export function DraftNotice({ weekStart }: { weekStart: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const discardPlan = useDiscardWeekPlan();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        icon="create"
        message={t('planning.draftNotice')}
        action={{ label: t('common.discard'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('planning.discardTitle')}
          message={t('planning.discardMessage')}
          confirmLabel={t('planning.discard')}
          isBusy={discardPlan.isPending}
          error={discardPlan.error}
          onConfirm={() => discardPlan.mutate({ path: { weekStart } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
