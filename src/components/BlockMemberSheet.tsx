import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PersonResponse } from '@/api/generated';
import { useBlockMember, useUnblockMember } from '@/queries/blocks';
import { showToast } from '@/stores/toast';

import { ConfirmSheet } from './ui';

interface BlockMemberSheetProps {
  member: Pick<PersonResponse, 'id' | 'displayName'>;
  action?: 'block' | 'unblock';
  onClose: () => void;
}

/** Confirms a block or its removal. Mount it outside any row that the change hides. */
export function BlockMemberSheet({
  member,
  action = 'block',
  onClose,
}: BlockMemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const blockMember = useBlockMember();
  const unblockMember = useUnblockMember();
  const mutation = action === 'block' ? blockMember : unblockMember;
  const name = member.displayName;

  function handleSuccess(): void {
    showToast(t(`blocks.${action}.done`, { name }));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t(`blocks.${action}.title`, { name })}
      message={t(`blocks.${action}.message`)}
      confirmLabel={t(`blocks.${action}.confirm`)}
      variant={action === 'block' ? 'danger' : 'primary'}
      isBusy={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate({ path: { id: member.id } }, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
