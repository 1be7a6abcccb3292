import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow, Notice } from '@/components/ui';
import { useLeaveGym } from '@/queries/accountData';
import { useMe } from '@/queries/me';

export function LeaveGymRow(): ReactNode {
  const { t } = useTranslation();
  const { gym, role } = useMe();
  const leaveGym = useLeaveGym();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="exit-outline"
        title={t('leaveGym.action')}
        subtitle={gym.name}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('leaveGym.title', { gymName: gym.name })}
          message={t('leaveGym.message')}
          confirmLabel={t('leaveGym.confirm')}
          isBusy={leaveGym.isPending}
          error={leaveGym.error}
          onConfirm={() => leaveGym.mutate({ path: { id: gym.id } })}
          onClose={() => setIsConfirming(false)}
        >
          <Notice
            tone="success"
            message={role === 'parent' ? t('leaveGym.keptByParent') : t('leaveGym.kept')}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
