import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseApiError } from '@/api/ApiError';
import type { AssistantRequest } from '@/api/generated';
import { AssistantRequestSchema } from '@/api/generated/schemas.gen';
import { ModelConsentSheet } from '@/components/feedback/ModelConsentSheet';
import { KeyboardSpacer } from '@/components/KeyboardSpacer';
import { MessageComposer } from '@/components/MessageComposer';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { Chip, ChipGroup, EmptyState, Notice, PageTitle, ScrollContent } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAskAssistant, useAssistantExchanges } from '@/queries/assistant';
import { useModelAccess } from '@/queries/modelAccess';
import { spacing } from '@/theme';

import { ClearConversationButton } from './ClearConversationButton';
import { Conversation } from './Conversation';
import { UnansweredQuestion } from './UnansweredQuestion';
import { useBuildRequest } from './useBuildRequest';

const SUGGESTIONS = ['drill', 'week', 'focus'] as const;

interface AskProps {
  onAsk: (question: string) => void;
}

function QuestionComposer({ isBusy, onAsk }: AskProps & { isBusy: boolean }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  function sendQuestion(question: string): void {
    setText('');
    onAsk(question);
  }

  return (
    <MessageComposer
      label={t('assistant.placeholder')}
      value={text}
      limits={AssistantRequestSchema.properties.question}
      isBusy={isBusy}
      onChangeText={setText}
      onSend={sendQuestion}
    />
  );
}

function SuggestedQuestions({ onAsk }: AskProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Notice tone="warning" icon="cloud-offline" message={t('assistant.needsConnection')} />;
  }
  const questions = SUGGESTIONS.map((name) => t(`assistant.suggestions.${name}`));
  return (
    <ChipGroup>
      {questions.map((question) => (
        <Chip key={question} label={question} onPress={() => onAsk(question)} />
      ))}
    </ChipGroup>
  );
}

export function AssistantScreen(): ReactNode {
  const { t } = useTranslation();
  const exchangesQuery = useAssistantExchanges();
  const askAssistant = useAskAssistant();
  const buildRequest = useBuildRequest();
  const isUnavailable = useModelAccess().data?.isConfigured === false;
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const unansweredRequest = askAssistant.isSuccess ? undefined : askAssistant.variables?.body;

  function sendRequest(body: AssistantRequest): void {
    setIsAskingConsent(false);
    askAssistant.mutate(
      { body },
      {
        onError: (error) =>
          setIsAskingConsent(parseApiError(error).code === 'model_consent_required'),
      },
    );
  }

  function askQuestion(question: string): void {
    sendRequest(buildRequest(question));
  }

  return (
    <Screen
      header={<TabHeader />}
      footer={
        !isUnavailable && <QuestionComposer isBusy={askAssistant.isPending} onAsk={askQuestion} />
      }
    >
      <View style={styles.title}>
        <PageTitle
          title={t('tabs.assistant')}
          action={!!exchangesQuery.data?.length && <ClearConversationButton />}
        />
      </View>
      {isUnavailable ? (
        <ScrollContent>
          <EmptyState
            icon="sparkles"
            title={t('assistant.unavailableTitle')}
            message={t('assistant.unavailableMessage')}
          />
        </ScrollContent>
      ) : (
        <Conversation query={exchangesQuery} hasUnansweredQuestion={!!unansweredRequest}>
          {unansweredRequest ? (
            <UnansweredQuestion
              question={unansweredRequest.question}
              error={askAssistant.error}
              onRetry={() => sendRequest(unansweredRequest)}
            />
          ) : (
            <SuggestedQuestions onAsk={askQuestion} />
          )}
        </Conversation>
      )}
      <KeyboardSpacer />
      {isAskingConsent && unansweredRequest && (
        <ModelConsentSheet
          onConsent={() => sendRequest(unansweredRequest)}
          onClose={() => setIsAskingConsent(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
