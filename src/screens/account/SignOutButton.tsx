import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Notice } from '@/components/ui';
import { useOutboxEntries } from '@/outbox/OutboxContext';
import { useSignOut } from '@/queries/auth';
import { useMe } from '@/queries/me';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { email } = useMe();
  const signOut = useSignOut();
  const unsyncedCount = useOutboxEntries().length;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('account.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('account.signOutTitle')}
          message={t('account.signOutMessage', { email })}
          confirmLabel={t('account.signOut')}
          isBusy={signOut.isPending}
          onConfirm={() => signOut.mutate({})}
          onClose={() => setIsConfirming(false)}
        >
          {unsyncedCount > 0 && (
            <Notice
              tone="warning"
              message={t('account.unsyncedWarning', { count: unsyncedCount })}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
