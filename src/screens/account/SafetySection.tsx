import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeader } from '@/components/ui';
import { useMe } from '@/queries/me';

export function SafetySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCoach = useMe().role === 'coach';
  return (
    <>
      <SectionHeader variant="label" title={t('blocks.safety')} />
      <ListCard>
        {isCoach && (
          <ListRow
            icon="flag-outline"
            title={t('reportQueue.title')}
            onPress={() => navigation.navigate('Reports')}
          />
        )}
        <ListRow
          icon="ban-outline"
          title={t('blocks.title')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      </ListCard>
    </>
  );
}
