import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteCodeCard } from '@/components/InviteCodeCard';
import { Button, ConfirmSheet, Sheet } from '@/components/ui';
import { useReplaceInviteCode } from '@/queries/gyms';
import { useMe } from '@/queries/me';

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { name, inviteCode } = useMe().gym;
  const replaceCode = useReplaceInviteCode();
  const [isConfirming, setIsConfirming] = useState(false);
  if (isConfirming) {
    return (
      <ConfirmSheet
        title={t('roster.replaceCodeTitle', { inviteCode })}
        message={t('roster.replaceCodeMessage')}
        confirmLabel={t('roster.replaceCode')}
        isBusy={replaceCode.isPending}
        error={replaceCode.error}
        onConfirm={() => replaceCode.mutate({}, { onSuccess: () => setIsConfirming(false) })}
        onClose={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <Sheet title={t('roster.inviteTitle')} onClose={onClose}>
      {inviteCode && <InviteCodeCard gymName={name} inviteCode={inviteCode} />}
      <Button
        variant="dangerText"
        label={t('roster.replaceCode')}
        onPress={() => setIsConfirming(true)}
      />
    </Sheet>
  );
}
