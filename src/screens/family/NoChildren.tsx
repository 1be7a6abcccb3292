import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function NoChildren(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="heart"
      title={t('family.emptyTitle')}
      message={t('family.emptyMessage')}
      action={{
        icon: 'add',
        label: t('children.add'),
        onPress: () => navigation.navigate('ChildEditor'),
      }}
    />
  );
}
