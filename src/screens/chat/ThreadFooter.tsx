import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { ConversationResponse, QuotedMessageResponse } from '@/api/generated';
import { SendMessageRequestSchema } from '@/api/generated/schemas.gen';
import { BlockMemberSheet } from '@/components/BlockMemberSheet';
import { MessageComposer } from '@/components/MessageComposer';
import { Column, IconButton, Notice, Row } from '@/components/ui';
import { createId } from '@/lib/ids';
import { useMe } from '@/queries/me';
import { useSendMessage } from '@/queries/messages';
import { getDraftStore } from '@/stores/chat';

import { QuotedMessage } from './QuotedMessage';

interface ThreadFooterProps {
  conversation: ConversationResponse;
  isHistoryLoaded: boolean;
  replyTo: QuotedMessageResponse | null;
  onClearReply: () => void;
}

function ThreadComposer({
  conversation,
  isHistoryLoaded,
  replyTo,
  onClearReply,
}: ThreadFooterProps): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const sendMessage = useSendMessage();
  const inputRef = useRef<TextInput>(null);
  const draftStore = getDraftStore(conversation.id);
  const draft = draftStore.useValue(me.id) ?? '';

  useEffect(() => {
    if (replyTo) {
      inputRef.current?.focus();
    }
  }, [replyTo]);

  function handleSend(body: string): void {
    const { id, displayName, role, belt, stripes, photoId } = me;
    sendMessage({
      id: createId(),
      conversationId: conversation.id,
      sender: { id, displayName, role, belt, stripes, photoId },
      body,
      replyTo,
      createdAt: new Date().toISOString(),
    });
    draftStore.setValue(me.id, undefined);
    onClearReply();
  }

  return (
    <>
      {replyTo && (
        <Row>
          <Column flex>
            <QuotedMessage message={replyTo} />
          </Column>
          <IconButton
            icon="close"
            color="muted"
            label={t('chat.cancelReply')}
            onPress={onClearReply}
          />
        </Row>
      )}
      <MessageComposer
        inputRef={inputRef}
        label={t('chat.message')}
        limits={SendMessageRequestSchema.properties.body}
        value={draft}
        isSendDisabled={!isHistoryLoaded}
        onChangeText={(text) => draftStore.setValue(me.id, text || undefined)}
        onSend={handleSend}
      />
    </>
  );
}

/** The composer, or the reason why the user cannot write. */
export function ThreadFooter(props: ThreadFooterProps): ReactNode {
  const { sendRestriction, peer } = props.conversation;
  const { t } = useTranslation();
  const [isUnblockOpen, setIsUnblockOpen] = useState(false);
  return (
    <>
      {sendRestriction === null && <ThreadComposer {...props} />}
      {sendRestriction === 'unavailable' && <Notice message={t('errors.recipient_unavailable')} />}
      {sendRestriction === 'blocked' && (
        <Notice
          icon="ban"
          message={t('chat.blockedNotice')}
          action={{ label: t('blocks.unblock.confirm'), onPress: () => setIsUnblockOpen(true) }}
        />
      )}
      {isUnblockOpen && peer && (
        <BlockMemberSheet action="unblock" member={peer} onClose={() => setIsUnblockOpen(false)} />
      )}
    </>
  );
}
