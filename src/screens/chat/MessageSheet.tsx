import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageResponse } from '@/api/generated';
import { BlockMemberSheet } from '@/components/BlockMemberSheet';
import { ReportSheet } from '@/components/ReportSheet';
import { ActionSheet, ConfirmSheet, type SheetAction } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenLink } from '@/hooks/useOpenLink';
import { toIsoDate } from '@/lib/dates';
import { splitLinks } from '@/lib/links';
import { getFirstName } from '@/lib/text';
import { useMe } from '@/queries/me';
import { useDeleteMessage, useSendingMessageIds } from '@/queries/messages';
import { removeUnsentMessage } from '@/stores/chat';
import { showToast } from '@/stores/toast';

import { QuotedMessage } from './QuotedMessage';
import { ReactionPicker, ReactionsSheet } from './Reactions';
import { isSent, type ThreadMessage } from './threadRows';

type SheetName = 'actions' | 'block' | 'delete' | 'reactions' | 'report';

export interface MessageSelection {
  message: ThreadMessage;
  sheet: SheetName;
}

interface MessageSheetProps {
  message: ThreadMessage;
  sheet: SheetName;
  /** Undefined if the user cannot write in the conversation. */
  onReply?: (message: MessageResponse) => void;
  onOpenSheet: (sheet: SheetName) => void;
  onClose: () => void;
}

function MessageActionSheet({
  message,
  onReply,
  onOpenSheet,
  onClose,
}: MessageSheetProps): ReactNode {
  const { sender, createdAt } = message;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const openLink = useOpenLink();
  const isOwn = sender.id === useMe().id;
  const isSending = useSendingMessageIds().includes(message.id);
  const body = message.body ?? '';
  const dateLabel = formatter.formatRelativeDate(toIsoDate(createdAt), today);

  // A screen reader treats the bubble as one element, so its links are also listed here.
  const urlByText = new Map(splitLinks(body).map(({ text, url }) => [text, url]));
  const linkActions = [...urlByText].map(
    ([link, url]): SheetAction | false =>
      !!url && {
        label: t('chat.openLink', { link }),
        icon: 'open-outline',
        onPress: () => openLink(url),
      },
  );

  async function copyBody(): Promise<void> {
    await setStringAsync(body);
    showToast(t('chat.copied'));
  }

  return (
    <ActionSheet
      title={t('chat.message')}
      subtitle={`${dateLabel} · ${formatter.formatInstantTime(createdAt)}`}
      onClose={onClose}
      actions={[
        isSent(message) &&
          !!onReply && {
            label: t('chat.reply'),
            icon: 'arrow-undo-outline',
            onPress: () => onReply(message),
          },
        { label: t('common.copy'), icon: 'copy-outline', onPress: copyBody },
        ...linkActions,
        isOwn &&
          !isSending && {
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => onOpenSheet('delete'),
          },
        !isOwn && {
          label: t('report.actions.message'),
          icon: 'flag-outline',
          onPress: () => onOpenSheet('report'),
        },
        !isOwn && {
          label: t('blocks.block.action', { name: getFirstName(sender.displayName) }),
          icon: 'ban-outline',
          isDestructive: true,
          onPress: () => onOpenSheet('block'),
        },
      ]}
    >
      <QuotedMessage message={message} />
      {isSent(message) && onReply && <ReactionPicker message={message} onClose={onClose} />}
    </ActionSheet>
  );
}

function DeleteMessageSheet({ message, onClose }: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const deleteMessage = useDeleteMessage();

  function handleConfirm(): void {
    if (isSent(message)) {
      const path = { id: message.conversationId, messageId: message.id };
      deleteMessage.mutate({ path }, { onSuccess: onClose });
    } else {
      removeUnsentMessage(message);
      onClose();
    }
  }

  return (
    <ConfirmSheet
      title={t('chat.deleteTitle')}
      message={isSent(message) ? t('chat.deleteMessage') : t('chat.deleteUnsentMessage')}
      confirmLabel={t('common.delete')}
      isBusy={deleteMessage.isPending}
      error={deleteMessage.error}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <QuotedMessage message={message} />
    </ConfirmSheet>
  );
}

/** The sheet that is open for the selected message. */
export function MessageSheet(props: MessageSheetProps): ReactNode {
  const { message, sheet, onClose } = props;
  switch (sheet) {
    case 'actions':
      return <MessageActionSheet {...props} />;
    case 'block':
      return <BlockMemberSheet member={message.sender} onClose={onClose} />;
    case 'delete':
      return <DeleteMessageSheet {...props} />;
    case 'report':
      return <ReportSheet kind="message" subjectId={message.id} onClose={onClose} />;
    case 'reactions':
      return isSent(message) && <ReactionsSheet message={message} onClose={onClose} />;
  }
}
