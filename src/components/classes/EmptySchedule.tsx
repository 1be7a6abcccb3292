import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function EmptySchedule({ compact }: { compact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      compact={compact}
      icon="calendar"
      title={t('schedule.emptyTitle')}
      message={t('schedule.emptyMessage')}
      action={{
        icon: 'add',
        label: t('schedule.addClass'),
        onPress: () => navigation.navigate('AddClass'),
      }}
    />
  );
}
