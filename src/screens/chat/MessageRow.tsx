import { impactAsync } from 'expo-haptics';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MessageBubble } from '@/components/MessageBubble';
import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { toIsoDate } from '@/lib/dates';
import { deriveHue } from '@/lib/hue';
import { useMe } from '@/queries/me';
import { useSendMessage } from '@/queries/messages';
import type { UnsentMessage } from '@/stores/chat';
import { colors, getSenderColor, sizes, spacing } from '@/theme';

import type { MessageSelection } from './MessageSheet';
import { QuotedMessage } from './QuotedMessage';
import { ReactionSummary } from './Reactions';
import { isSent, type ThreadRow } from './threadRows';

function DaySeparator({ instant }: { instant: string }): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  return (
    <Text role="heading" variant="secondary" color="muted" align="center" style={styles.separator}>
      {formatter.formatRelativeDate(toIsoDate(instant), today)}
    </Text>
  );
}

function UnreadSeparator(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.separator}>
      <View style={styles.line} />
      <Text variant="caption" color="accent">
        {t('chat.newMessages')}
      </Text>
      <View style={styles.line} />
    </Row>
  );
}

function RetryButton({ message }: { message: UnsentMessage }): ReactNode {
  const { t } = useTranslation();
  const sendMessage = useSendMessage();
  return (
    <Touchable onPress={() => sendMessage(message)} style={styles.retryButton}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text aria-live="polite" variant="secondary" color="danger">
        {t('chat.notSent')} ·{' '}
        <Text variant="secondaryStrong" color="danger">
          {t('chat.retry')}
        </Text>
      </Text>
    </Touchable>
  );
}

interface MessageRowProps extends ThreadRow {
  isGroup: boolean;
  isSending: boolean;
  onSelect: (selection: MessageSelection) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  isFirstOfDay,
  isFirstUnread,
  isFirstOfRun,
  isLastOfRun,
  isGroup,
  isSending,
  onSelect,
}: MessageRowProps): ReactNode {
  const { sender, body, replyTo, createdAt } = message;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOwn = sender.id === useMe().id;
  const hasFailed = !isSent(message) && !isSending;

  function getCaption(): string | undefined {
    if (!isSent(message)) {
      return isSending ? t('chat.sending') : undefined;
    }
    return isLastOfRun ? formatter.formatInstantTime(createdAt) : undefined;
  }

  function openActions(): void {
    void impactAsync();
    onSelect({ message, sheet: 'actions' });
  }

  return (
    <View style={isFirstOfRun ? styles.firstOfRun : styles.withinRun}>
      {isFirstOfDay && <DaySeparator instant={createdAt} />}
      {isFirstUnread && <UnreadSeparator />}
      {isGroup && isFirstOfRun && !isOwn && (
        <Text
          variant="secondaryStrong"
          numberOfLines={1}
          style={[styles.senderName, { color: getSenderColor(deriveHue(sender.id)) }]}
        >
          {sender.displayName}
        </Text>
      )}
      {body === null ? (
        <MessageBubble
          state="deleted"
          text={t('chat.deleted')}
          isOwn={isOwn}
          caption={getCaption()}
        />
      ) : (
        <MessageBubble
          state={hasFailed ? 'unsent' : 'normal'}
          text={body}
          isOwn={isOwn}
          caption={getCaption()}
          header={replyTo && <QuotedMessage message={replyTo} />}
          onLongPress={openActions}
        />
      )}
      <Column align={isOwn ? 'flex-end' : 'flex-start'}>
        {isSent(message) && message.reactions.length > 0 && (
          <ReactionSummary
            reactions={message.reactions}
            onPress={() => onSelect({ message, sheet: 'reactions' })}
          />
        )}
        {hasFailed && <RetryButton message={message} />}
      </Column>
    </View>
  );
});

const styles = StyleSheet.create({
  firstOfRun: { paddingTop: spacing.md },
  withinRun: { paddingTop: 6 },
  separator: { paddingBottom: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  senderName: { paddingBottom: spacing.xs },
  retryButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -6,
  },
});
