import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ConversationResponse } from '@/api/generated';
import { Card, Column, ErrorNotice, ListCard, SwitchRow, Text } from '@/components/ui';
import { useUpdateConversation } from '@/queries/conversations';
import { spacing } from '@/theme';

import { ConversationAvatar } from './ConversationAvatar';
import { getConversationTitle } from './conversationTitle';

interface ConversationSummaryProps {
  conversation: ConversationResponse;
  subtitle?: string;
  /** The ListRows that follow the mute switch. */
  children: ReactNode;
}

export function ConversationSummary({
  conversation,
  subtitle,
  children,
}: ConversationSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: updateConversation, variables, isPending, error } = useUpdateConversation();
  return (
    <>
      <Card highlighted style={styles.card}>
        <Column align="center">
          <ConversationAvatar conversation={conversation} size="extraLarge" />
        </Column>
        <Column gap="xxs">
          <Text role="heading" variant="heading" align="center">
            {getConversationTitle(conversation, t)}
          </Text>
          <Text color="muted" align="center">
            {subtitle}
          </Text>
        </Column>
      </Card>
      <ErrorNotice error={error} />
      <ListCard>
        <SwitchRow
          icon="notifications-off-outline"
          title={t('chat.mute')}
          subtitle={t('chat.muteHint')}
          value={isPending ? !!variables.body.isMuted : conversation.isMuted}
          onChange={(isMuted) =>
            updateConversation({ path: { id: conversation.id }, body: { isMuted } })
          }
        />
        {children}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
});
