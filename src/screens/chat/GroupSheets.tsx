import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ConversationResponse } from '@/api/generated';
import { MemberPickerSheet } from '@/components/MemberPickerSheet';
import { Button, ConfirmSheet, ErrorNotice, Sheet } from '@/components/ui';
import { toggleItem } from '@/lib/arrays';
import {
  useAddParticipants,
  useLeaveGroup,
  useParticipants,
  useUpdateConversation,
} from '@/queries/conversations';
import { useMe } from '@/queries/me';
import { showToast } from '@/stores/toast';

import { getConversationTitle } from './conversationTitle';
import { GroupNameField, type GroupNameValues } from './GroupNameField';

interface GroupSheetProps {
  group: ConversationResponse;
  onClose: () => void;
}

export function RenameGroupSheet({ group, onClose }: GroupSheetProps): ReactNode {
  const { t } = useTranslation();
  const updateConversation = useUpdateConversation();
  const { control, handleSubmit } = useForm<GroupNameValues>({
    defaultValues: { name: group.name ?? '' },
  });
  const saveName = handleSubmit((body) =>
    updateConversation.mutate({ path: { id: group.id }, body }, { onSuccess: onClose }),
  );
  return (
    <Sheet title={t('chat.rename')} onClose={onClose}>
      <GroupNameField control={control} onSubmit={saveName} />
      <ErrorNotice error={updateConversation.error} />
      <Button label={t('common.save')} isBusy={updateConversation.isPending} onPress={saveName} />
    </Sheet>
  );
}

export function AddParticipantsSheet({ group, onClose }: GroupSheetProps): ReactNode {
  const { t } = useTranslation();
  const participantsQuery = useParticipants(group.id);
  const addParticipants = useAddParticipants();
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const count = memberIds.length;
  return (
    <MemberPickerSheet
      title={t('chat.addMembers')}
      selectedIds={memberIds}
      excludedIds={participantsQuery.data?.map(({ id }) => id)}
      onToggle={({ id }) => setMemberIds((ids) => toggleItem(ids, id))}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={addParticipants.error} />
          <Button
            label={count > 0 ? t('chat.addCount', { count }) : t('chat.choosePeople')}
            disabled={count === 0}
            isBusy={addParticipants.isPending}
            onPress={() =>
              addParticipants.mutate(
                { path: { id: group.id }, body: { memberIds } },
                { onSuccess: onClose },
              )
            }
          />
        </>
      }
    />
  );
}

export function LeaveGroupSheet({ group, onClose }: GroupSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const leaveGroup = useLeaveGroup(() => {
    onClose();
    showToast(t('chat.left'));
    navigation.dispatch(StackActions.popToTop());
  });
  return (
    <ConfirmSheet
      title={t('chat.leaveTitle', { name: getConversationTitle(group, t) })}
      message={t('chat.leaveMessage')}
      confirmLabel={t('chat.leave')}
      isBusy={leaveGroup.isPending}
      error={leaveGroup.error}
      onConfirm={() => leaveGroup.mutate({ path: { id: group.id, userId: me.id } })}
      onClose={onClose}
    />
  );
}
