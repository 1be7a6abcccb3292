import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useMe } from '@/queries/me';

/** Replaces a subscribers-only video of the gym's coach, and leads to the upsell. */
export function LockedVideoNotice(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const coachId = useMe().gym.ownerCoachId;
  return (
    <Notice
      tone="warning"
      icon="lock-closed"
      message={t('lockedVideo.message')}
      action={{
        label: t('lockedVideo.action'),
        onPress: () => navigate('CoachClassroom', { coachId }),
      }}
    />
  );
}
