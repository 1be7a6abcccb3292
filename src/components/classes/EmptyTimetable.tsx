import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useMe } from '@/queries/me';

export function EmptyTimetable(): ReactNode {
  const { t } = useTranslation();
  const isCoach = useMe().role === 'coach';
  return (
    <EmptyState
      icon="calendar"
      title={t('myTraining.emptyGymTitle')}
      message={t(isCoach ? 'myTraining.emptyGymCoachMessage' : 'myTraining.emptyGymMessage')}
    />
  );
}
