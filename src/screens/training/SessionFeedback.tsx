import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackCard } from '@/components/feedback/FeedbackCard';
import { CardSkeleton, EmptyState, QueryView } from '@/components/ui';
import type { TrainingLog } from '@/outbox/logPreview';
import { useFeedback } from '@/queries/feedback';

function SyncedLogFeedback({ logId }: { logId: string }): ReactNode {
  const feedbackQuery = useFeedback(logId);
  return (
    <QueryView compact query={feedbackQuery} skeleton={<CardSkeleton heights={[120]} />}>
      {(feedback) => <FeedbackCard feedback={feedback} />}
    </QueryView>
  );
}

export function SessionFeedback({ log }: { log: TrainingLog }): ReactNode {
  const { t } = useTranslation();
  return log.syncStatus ? (
    <EmptyState
      compact
      icon="bulb-outline"
      title={t('feedback.title')}
      message={t('feedback.awaitingSync')}
    />
  ) : (
    <SyncedLogFeedback logId={log.id} />
  );
}
