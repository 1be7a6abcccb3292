import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { AssistantExchangeResponse } from '@/api/generated';
import { MessageBubble } from '@/components/MessageBubble';
import {
  CardSkeleton,
  Column,
  EmptyState,
  handleEndReached,
  LoadMoreButton,
  QueryFallback,
  ScrollContent,
} from '@/components/ui';
import type { ListQueryState } from '@/queries/types';
import { spacing } from '@/theme';

import { AnswerCard } from './AnswerCard';

interface ConversationProps {
  query: ListQueryState<AssistantExchangeResponse>;
  hasUnansweredQuestion: boolean;
  /** Shown after the newest answer. */
  children: ReactNode;
}

export function Conversation({
  query,
  hasUnansweredQuestion,
  children,
}: ConversationProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<AssistantExchangeResponse>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [hasUnansweredQuestion]);

  if (!query.data?.length && !hasUnansweredQuestion) {
    return (
      <ScrollContent>
        {query.data ? (
          <EmptyState
            icon="sparkles"
            title={t('assistant.emptyTitle')}
            message={t('assistant.emptyMessage')}
          />
        ) : (
          <QueryFallback compact query={query} skeleton={<CardSkeleton heights={[260]} />} />
        )}
        {children}
      </ScrollContent>
    );
  }
  return (
    <FlatList
      ref={listRef}
      inverted
      data={query.data}
      renderItem={({ item }) => (
        <Column gap="md">
          <MessageBubble isOwn text={item.question} />
          <AnswerCard exchange={item} />
        </Column>
      )}
      ListHeaderComponent={<Column gap="md">{children}</Column>}
      ListFooterComponent={<LoadMoreButton query={query} />}
      onEndReached={() => handleEndReached(query)}
      initialNumToRender={3}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
