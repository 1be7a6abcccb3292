import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedbackResponse } from '@/api/generated';
import { ReportButton } from '@/components/ReportSheet';
import { Button, Column, Divider, Notice, Row, Text } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useRequestAdvice } from '@/queries/feedback';
import { useModelAccess } from '@/queries/modelAccess';
import { showToast } from '@/stores/toast';

import { AssistantMark } from './AssistantMark';
import { GeneratingSkeleton } from './GeneratingSkeleton';
import { ModelConsentSheet } from './ModelConsentSheet';
import { ModelText } from './ModelText';

function RequestAdviceButton({ logId, label }: { logId: string; label: string }): ReactNode {
  const getErrorMessage = useErrorMessage();
  const access = useModelAccess().data;
  const requestAdvice = useRequestAdvice();
  const [isAskingConsent, setIsAskingConsent] = useState(false);

  function sendRequest(): void {
    setIsAskingConsent(false);
    requestAdvice.mutate(
      { path: { id: logId } },
      { onError: (error) => showToast(getErrorMessage(error), 'danger') },
    );
  }

  return (
    access?.isConfigured && (
      <>
        <Button
          size="small"
          variant="secondary"
          icon="sparkles"
          label={label}
          isBusy={requestAdvice.isPending}
          onPress={access.hasConsented ? sendRequest : () => setIsAskingConsent(true)}
        />
        {isAskingConsent && (
          <ModelConsentSheet onConsent={sendRequest} onClose={() => setIsAskingConsent(false)} />
        )}
      </>
    )
  );
}

/** The written advice on a log in each of its states, for use at the end of a Card. */
export function Advice({
  feedback: { id, adviceStatus, advice },
}: {
  feedback: FeedbackResponse;
}): ReactNode {
  const { t } = useTranslation();
  if (adviceStatus === 'not_requested') {
    return <RequestAdviceButton logId={id} label={t('feedback.getAdvice')} />;
  }
  return (
    <Column gap="md">
      <Divider />
      <Row>
        <AssistantMark />
        <Text flex variant="secondary" color="muted">
          {adviceStatus === 'generating' ? t('feedback.generating') : t('feedback.advice')}
        </Text>
        {advice !== null && <ReportButton kind="advice" subjectId={id} />}
      </Row>
      {adviceStatus === 'generating' && <GeneratingSkeleton />}
      {advice !== null && <ModelText text={advice} />}
      {adviceStatus === 'failed' && (
        <>
          <Notice tone="danger" message={t('errors.generation_failed')} />
          <RequestAdviceButton logId={id} label={t('common.tryAgain')} />
        </>
      )}
    </Column>
  );
}
