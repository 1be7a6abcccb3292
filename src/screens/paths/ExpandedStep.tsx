import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PathStepResponse } from '@/api/generated';
import { LinkifiedText } from '@/components/LinkifiedText';
import { LockedVideoNotice } from '@/components/media/LockedVideoNotice';
import { InlineVideo } from '@/components/player/InlineVideo';
import { Button, Card, ErrorNotice, RowContent } from '@/components/ui';
import { formatTimecode } from '@/lib/timecodes';
import { useCompletePathStep, useResetPathStep } from '@/queries/paths';
import { showToast } from '@/stores/toast';

interface ExpandedStepProps {
  step: PathStepResponse;
  xp: number;
  onCompleted: () => void;
}

export function ExpandedStep({ step, xp, onCompleted }: ExpandedStepProps): ReactNode {
  const { t } = useTranslation();
  const completeStep = useCompletePathStep();
  const resetStep = useResetPathStep();
  const { id, number, title, notes, video, isCompleted } = step;
  const details = [
    video?.durationSec && formatTimecode(video.durationSec),
    t('progress.xpGain', { xp }),
  ];

  const button = isCompleted ? (
    <Button
      size="small"
      variant="secondary"
      label={t('paths.undo')}
      isBusy={resetStep.isPending}
      onPress={() =>
        resetStep.mutate({ path: { id } }, { onSuccess: () => showToast(t('paths.stepReset')) })
      }
    />
  ) : (
    <Button
      size="small"
      label={t('paths.markDone')}
      isBusy={completeStep.isPending}
      onPress={() => completeStep.mutate({ path: { id } }, { onSuccess: onCompleted })}
    />
  );

  return (
    <Card highlighted>
      {video && <InlineVideo video={video} />}
      {step.isVideoLocked && <LockedVideoNotice />}
      <RowContent
        title={t('paths.numberedStep', { number, title })}
        subtitle={isCompleted ? t('paths.stepDone', { xp }) : details.filter(Boolean).join(' · ')}
        subtitleColor={isCompleted ? 'success' : 'muted'}
        trailing={button}
      />
      <ErrorNotice error={isCompleted ? resetStep.error : completeStep.error} />
      {notes ? <LinkifiedText text={notes} variant="secondary" color="muted" /> : null}
    </Card>
  );
}
