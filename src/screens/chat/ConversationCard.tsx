import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ConversationResponse } from '@/api/generated';
import { Card, Column, CountBadge, Icon, Row, Text } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { addDays, addMonths, DAYS_PER_WEEK, toIsoDate } from '@/lib/dates';
import { getFirstName } from '@/lib/text';
import { useMe } from '@/queries/me';
import { useSendingMessageIds } from '@/queries/messages';
import { getDraftStore, useUnsentMessages } from '@/stores/chat';
import { type ColorName, colors, spacing } from '@/theme';

import { ConversationAvatar } from './ConversationAvatar';
import { getConversationTitle } from './conversationTitle';

const MONTHS_SHOWN_WITHOUT_YEAR = 11;

function usePreview({ id, peer, lastMessage, unreadCount }: ConversationResponse): {
  text: string;
  color: ColorName;
} {
  const { t } = useTranslation();
  const me = useMe();
  const draft = getDraftStore(id).useValue(me.id)?.trim();
  const sendingIds = useSendingMessageIds();
  const failedMessage = useUnsentMessages(me.id, id).find(
    (message) => !sendingIds.includes(message.id) && message.id !== lastMessage?.id,
  );

  if (failedMessage) {
    return { text: t('chat.notSentPreview', { text: failedMessage.body }), color: 'danger' };
  }
  if (draft && unreadCount === 0) {
    return { text: t('chat.draftPreview', { text: draft }), color: 'warning' };
  }
  if (!lastMessage) {
    return { text: t('chat.noMessages'), color: 'muted' };
  }
  const text = lastMessage.body ?? t('chat.deleted');
  const color = unreadCount > 0 ? 'text' : 'muted';
  if (lastMessage.sender.id === me.id) {
    return { text: t('chat.ownPreview', { text }), color };
  }
  const name = getFirstName(lastMessage.sender.displayName);
  return { text: peer ? text : t('chat.senderPreview', { name, text }), color };
}

/** Returns the time for today, the weekday for the last six days, and otherwise the date. */
function useActivityLabel(instant: string): string {
  const formatter = useFormatter();
  const today = useToday();
  const date = toIsoDate(instant);
  if (date >= today) {
    return formatter.formatInstantTime(instant);
  }
  if (date > addDays(today, -DAYS_PER_WEEK)) {
    return formatter.formatDate(date, 'weekdayShort');
  }
  const isRecent = date > addMonths(today, -MONTHS_SHOWN_WITHOUT_YEAR);
  return formatter.formatDate(date, isRecent ? 'monthDay' : 'monthDayYear');
}

interface ConversationCardProps {
  conversation: ConversationResponse;
  onPress: () => void;
}

export function ConversationCard({ conversation, onPress }: ConversationCardProps): ReactNode {
  const { unreadCount, isMuted } = conversation;
  const { t } = useTranslation();
  const preview = usePreview(conversation);
  const activityLabel = useActivityLabel(
    conversation.lastMessage?.createdAt ?? conversation.lastActivityAt,
  );
  const title = getConversationTitle(conversation, t);
  const labelParts = [
    title,
    unreadCount > 0 && t('chat.unreadCount', { count: unreadCount }),
    isMuted && t('chat.muted'),
    preview.text,
    activityLabel,
  ];

  return (
    <Card aria-label={labelParts.filter(Boolean).join(', ')} onPress={onPress} style={styles.card}>
      <Row gap="md">
        <ConversationAvatar conversation={conversation} size="large" />
        <Column flex gap="xxs">
          <Row>
            <Text flex variant="bodyStrong" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="secondary" color={unreadCount > 0 && !isMuted ? 'accent' : 'muted'}>
              {activityLabel}
            </Text>
          </Row>
          <Row>
            <Text flex variant="secondary" color={preview.color} numberOfLines={2}>
              {preview.text}
            </Text>
            {isMuted && <Icon name="notifications-off" size={16} color="muted" />}
            <CountBadge count={unreadCount} style={isMuted && styles.mutedBadge} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingLeft: spacing.md },
  mutedBadge: { backgroundColor: colors.track },
});
