import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildResponse } from '@/api/generated';
import { ConfirmSheet } from '@/components/ui';
import { useDeleteChild } from '@/queries/children';
import { showToast } from '@/stores/toast';

interface RemoveChildSheetProps {
  /** Keep it in state: the list of children loses it before the sheet closes. */
  child: ChildResponse;
  onRemoved: () => void;
  onClose: () => void;
}

export function RemoveChildSheet({ child, onRemoved, onClose }: RemoveChildSheetProps): ReactNode {
  const { t } = useTranslation();
  const deleteChild = useDeleteChild();

  function handleRemoved(): void {
    showToast(t('children.removed', { name: child.name }));
    onRemoved();
  }

  return (
    <ConfirmSheet
      title={t('children.removeTitle', { name: child.name })}
      message={t('children.removeMessage')}
      confirmLabel={t('children.remove')}
      isBusy={deleteChild.isPending}
      error={deleteChild.error}
      onConfirm={() => deleteChild.mutate({ path: { id: child.id } }, { onSuccess: handleRemoved })}
      onClose={onClose}
    />
  );
}
