import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConversationResponse, PersonResponse } from '@/api/generated';
import { BlockMemberSheet } from '@/components/BlockMemberSheet';
import { ActionSheet, ConfirmSheet } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { getFirstName } from '@/lib/text';
import { useBlockedMembers } from '@/queries/blocks';
import { useOpenDirectConversation, useRemoveParticipant } from '@/queries/conversations';
import { showToast } from '@/stores/toast';

export interface ParticipantSelection {
  participant: PersonResponse;
  sheet: 'actions' | 'block' | 'remove' | 'unblock';
}

interface ParticipantSheetProps extends ParticipantSelection {
  group: ConversationResponse;
  onOpenSheet: (sheet: ParticipantSelection['sheet']) => void;
  onClose: () => void;
}

function ParticipantActionSheet({
  group,
  participant,
  onOpenSheet,
  onClose,
}: ParticipantSheetProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const openDirectConversation = useOpenDirectConversation();
  const isBlocked = useBlockedMembers().data?.some(({ id }) => id === participant.id);
  const blockAction = isBlocked ? 'unblock' : 'block';
  const name = getFirstName(participant.displayName);

  function openConversation(): void {
    openDirectConversation
      .mutateAsync(participant.id)
      .catch((error) => showToast(getErrorMessage(error), 'danger'));
  }

  return (
    <ActionSheet
      title={participant.displayName}
      onClose={onClose}
      actions={[
        {
          label: t('chat.messagePerson', { name }),
          icon: 'chatbubble-outline',
          onPress: openConversation,
        },
        group.canRemoveParticipants && {
          label: t('chat.remove'),
          icon: 'person-remove-outline',
          isDestructive: true,
          onPress: () => onOpenSheet('remove'),
        },
        {
          label: t(`blocks.${blockAction}.action`, { name }),
          icon: 'ban-outline',
          isDestructive: !isBlocked,
          onPress: () => onOpenSheet(blockAction),
        },
      ]}
    />
  );
}

function RemoveParticipantSheet({ group, participant, onClose }: ParticipantSheetProps): ReactNode {
  const { t } = useTranslation();
  const removeParticipant = useRemoveParticipant();
  const path = { id: group.id, userId: participant.id };
  return (
    <ConfirmSheet
      title={t('chat.removeTitle', { name: participant.displayName })}
      message={t('chat.removeMessage')}
      confirmLabel={t('chat.remove')}
      isBusy={removeParticipant.isPending}
      error={removeParticipant.error}
      onConfirm={() => removeParticipant.mutate({ path }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

/** The sheet that is open for the selected participant. */
export function ParticipantSheet(props: ParticipantSheetProps): ReactNode {
  const { participant, sheet, onClose } = props;
  switch (sheet) {
    case 'actions':
      return <ParticipantActionSheet {...props} />;
    case 'remove':
      return <RemoveParticipantSheet {...props} />;
    case 'block':
    case 'unblock':
      return <BlockMemberSheet action={sheet} member={participant} onClose={onClose} />;
  }
}
