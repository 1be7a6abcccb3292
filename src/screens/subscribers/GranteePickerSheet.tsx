import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberPickerSheet } from '@/components/MemberPickerSheet';
import { Button } from '@/components/ui';
import { toggleItem } from '@/lib/arrays';
import { useMe } from '@/queries/me';

import type { Grantees } from './GrantSheet';

interface GranteePickerSheetProps {
  onConfirm: (grantees: Grantees) => void;
  onClose: () => void;
}

export function GranteePickerSheet({ onConfirm, onClose }: GranteePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const [userIds, setUserIds] = useState<string[]>([]);
  const selectionLabel = t('subscribers.memberCount', { count: userIds.length });
  const everyoneLabel = t('subscribers.currentMembers', { gym: me.gym.name });
  return (
    <MemberPickerSheet
      title={t('subscribers.chooseMembers')}
      selectedIds={userIds}
      excludedIds={[me.id]}
      onToggle={(member) => setUserIds(toggleItem(userIds, member.id))}
      onClose={onClose}
      footer={
        userIds.length > 0 ? (
          <Button
            label={`${t('common.continue')} · ${selectionLabel}`}
            onPress={() => onConfirm({ userIds, label: selectionLabel })}
          />
        ) : (
          <Button
            variant="secondary"
            icon="people"
            label={t('subscribers.allMembers')}
            onPress={() => onConfirm({ userIds: null, label: everyoneLabel })}
          />
        )
      }
    />
  );
}
