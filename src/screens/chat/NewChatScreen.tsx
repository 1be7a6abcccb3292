import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PersonResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { KeyboardSpacer } from '@/components/KeyboardSpacer';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Button,
  Chip,
  ChipGroup,
  ChoiceCard,
  Column,
  EmptyState,
  ErrorNotice,
  QueryList,
  SearchField,
  Text,
} from '@/components/ui';
import { createId } from '@/lib/ids';
import { getFirstName } from '@/lib/text';
import type { ScreenProps } from '@/navigation/types';
import { useCreateConversation } from '@/queries/conversations';
import { useMembers } from '@/queries/gyms';
import { useMe } from '@/queries/me';
import { sizes } from '@/theme';

import { GroupNameField, type GroupNameValues } from './GroupNameField';
import { useMemberSubtitle } from './useMemberSubtitle';

type Recipient = Pick<PersonResponse, 'id' | 'displayName'>;

interface RecipientChipsProps {
  recipients: Recipient[];
  onRemove: (recipient: Recipient) => void;
}

/** Keeps its height when empty, so that the first selection does not move the list. */
function RecipientChips({ recipients, onRemove }: RecipientChipsProps): ReactNode {
  const { t } = useTranslation();
  if (recipients.length === 0) {
    return (
      <Column justify="center" style={{ minHeight: sizes.touchTarget }}>
        <Text variant="secondary" color="muted">
          {t('chat.newHint')}
        </Text>
      </Column>
    );
  }
  return (
    <ChipGroup scrollable>
      {recipients.map((recipient) => (
        <Chip
          key={recipient.id}
          isSelected
          icon="close"
          label={recipient.displayName}
          accessibilityLabel={t('chat.deselect', { name: recipient.displayName })}
          onPress={() => onRemove(recipient)}
        />
      ))}
    </ChipGroup>
  );
}

export function NewChatScreen({ navigation, route }: ScreenProps<'NewChat'>): ReactNode {
  const { members: initialRecipients, name: initialName = '' } = route.params ?? {};
  const { t } = useTranslation();
  const me = useMe();
  const getSubtitle = useMemberSubtitle();
  const [search, setSearch] = useState('');
  const [recipients, setRecipients] = useState(initialRecipients ?? []);
  const [requestId] = useState(createId);
  const membersQuery = useMembers(search);
  const createConversation = useCreateConversation();
  const { control, handleSubmit, formState } = useForm<GroupNameValues>({
    defaultValues: { name: initialName },
  });
  const memberIds = recipients.map(({ id }) => id);
  const isGroup = recipients.length > 1 || initialName !== '';
  const isChanged = formState.isDirty || recipients !== initialRecipients;

  function toggleRecipient(member: Recipient): void {
    setRecipients(
      memberIds.includes(member.id)
        ? recipients.filter(({ id }) => id !== member.id)
        : [member, ...recipients],
    );
  }

  function startConversation(name?: string): void {
    if (memberIds.length > 0) {
      createConversation.mutate({ body: { memberIds, name, requestId } });
    }
  }

  function openConversation(): void {
    if (createConversation.data) {
      navigation.replace('Conversation', { conversationId: createConversation.data.id });
    }
  }

  function getSubmitLabel(): string {
    if (!recipients[0]) {
      return t('chat.choosePeople');
    }
    const name = getFirstName(recipients[0].displayName);
    return isGroup ? t('chat.createGroup') : t('chat.messagePerson', { name });
  }

  const submitGroup = handleSubmit(({ name }) => startConversation(name));

  return (
    <Screen
      header={<StackHeader isForm title={t('chat.newTitle')} />}
      footer={
        <>
          {isGroup && <GroupNameField control={control} onSubmit={submitGroup} />}
          <ErrorNotice error={createConversation.error} />
          <Button
            label={getSubmitLabel()}
            disabled={recipients.length === 0}
            isBusy={createConversation.isPending}
            onPress={isGroup ? submitGroup : () => startConversation()}
          />
        </>
      }
    >
      <QueryList
        query={{ ...membersQuery, data: membersQuery.data?.filter(({ id }) => id !== me.id) }}
        header={
          <Column gap="sm">
            <SearchField label={t('gym.searchMembers')} onSearch={setSearch} />
            <RecipientChips recipients={recipients} onRemove={toggleRecipient} />
          </Column>
        }
        renderItem={(member) => (
          <ChoiceCard
            role="checkbox"
            isSelected={memberIds.includes(member.id)}
            leading={<Avatar person={member} />}
            title={member.displayName}
            subtitle={getSubtitle(member)}
            onPress={() => toggleRecipient(member)}
          />
        )}
        emptyState={
          <EmptyState
            compact={search !== ''}
            icon="people"
            title={t('gym.noMembersTitle')}
            message={t('gym.noMembersMessage')}
          />
        }
      />
      <KeyboardSpacer />
      <DiscardChangesGuard
        isDirty={isGroup && isChanged}
        isSaved={createConversation.isSuccess}
        onSaved={openConversation}
      />
    </Screen>
  );
}
