import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareableCodeCard } from './ShareableCodeCard';

interface InviteCodeCardProps {
  gymName: string;
  inviteCode: string;
}

export function InviteCodeCard({ gymName, inviteCode }: InviteCodeCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ShareableCodeCard
      label={t('gym.inviteCode')}
      code={inviteCode}
      hint={t('gym.inviteHint')}
      copiedMessage={t('gym.codeCopied')}
      shareMessage={t('gym.inviteMessage', { gymName, inviteCode })}
    />
  );
}
