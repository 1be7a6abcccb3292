import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { parseApiError } from '@/api/ApiError';
import { AssistantMark } from '@/components/feedback/AssistantMark';
import { GeneratingSkeleton } from '@/components/feedback/GeneratingSkeleton';
import { MessageBubble } from '@/components/MessageBubble';
import { Card, Column, Notice, Row, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

interface UnansweredQuestionProps {
  question: string;
  /** Null while the answer is being generated. */
  error: Error | null;
  onRetry: () => void;
}

export function UnansweredQuestion({
  question,
  error,
  onRetry,
}: UnansweredQuestionProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function getFailureMessage(): string {
    const { code } = parseApiError(error);
    if (code === 'rate_limited' || code === 'model_consent_required') {
      return t(`errors.${code}`);
    }
    return isOnline ? t('errors.generation_failed') : t('assistant.needsConnection');
  }

  return (
    <Column gap="md">
      <MessageBubble isOwn text={question} />
      {error ? (
        <Notice
          tone="danger"
          message={getFailureMessage()}
          action={{ label: t('assistant.retry'), onPress: onRetry }}
        />
      ) : (
        <Card>
          <Row>
            <AssistantMark />
            <Text flex variant="secondary" color="muted">
              {t('assistant.generating')}
            </Text>
          </Row>
          <GeneratingSkeleton />
        </Card>
      )}
    </Column>
  );
}
