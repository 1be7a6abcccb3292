import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeader } from '@/components/ui';

export function SafetySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader variant="label" title={t('blocks.safety')} />
      <ListCard>
        <ListRow
          icon="ban-outline"
          title={t('blocks.title')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      </ListCard>
    </>
  );
}
