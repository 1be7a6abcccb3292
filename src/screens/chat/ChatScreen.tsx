import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConversationResponse } from '@/api/generated';
import { KeyboardSpacer } from '@/components/KeyboardSpacer';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { Button, EmptyState, PageTitle, QueryList, SearchField } from '@/components/ui';
import { cacheConversation, useConversations } from '@/queries/conversations';

import { ConversationCard } from './ConversationCard';

export function ChatScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [search, setSearch] = useState('');
  const conversationsQuery = useConversations(search);
  const hasNoConversations =
    search === '' && conversationsQuery.data?.length === 0 && !conversationsQuery.isPlaceholderData;

  function openNewChat(): void {
    navigation.navigate('NewChat');
  }

  function openConversation(conversation: ConversationResponse): void {
    cacheConversation(queryClient, conversation);
    navigation.navigate('Conversation', { conversationId: conversation.id });
  }

  return (
    <Screen header={<TabHeader />}>
      <QueryList
        query={conversationsQuery}
        header={
          <>
            <PageTitle
              title={t('tabs.chat')}
              action={
                <Button size="small" icon="add" label={t('chat.new')} onPress={openNewChat} />
              }
            />
            {!hasNoConversations && <SearchField label={t('chat.search')} onSearch={setSearch} />}
          </>
        }
        renderItem={(conversation) => (
          <ConversationCard
            conversation={conversation}
            onPress={() => openConversation(conversation)}
          />
        )}
        emptyState={
          search ? (
            <EmptyState
              compact
              icon="search"
              title={t('common.noResults', { search })}
              message={t('chat.noResultsMessage')}
            />
          ) : (
            <EmptyState
              icon="chatbubbles"
              title={t('chat.emptyTitle')}
              message={t('chat.emptyMessage')}
              action={{ label: t('chat.emptyAction'), onPress: openNewChat }}
            />
          )
        }
      />
      <KeyboardSpacer />
    </Screen>
  );
}
