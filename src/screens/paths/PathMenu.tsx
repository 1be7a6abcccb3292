import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PathResponse } from '@/api/generated';
import { EditDeleteMenu } from '@/components/EditDeleteMenu';
import { useDeletePath } from '@/queries/paths';
import { showToast } from '@/stores/toast';

export function PathMenu({ path }: { path: PathResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletePath = useDeletePath(() => {
    showToast(t('pathEditor.deleted'));
    navigation.goBack();
  });
  return (
    <EditDeleteMenu
      keyPrefix="pathEditor"
      title={path.title}
      deletion={deletePath}
      onEdit={() => navigation.navigate('PathEditor', { pathId: path.id })}
      onDelete={() => deletePath.mutate({ path: { id: path.id } })}
    />
  );
}
