import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeader } from '@/components/ui';
import { getTimeZoneCity } from '@/lib/timeZones';
import { useMe } from '@/queries/me';

/** Renders only for the coach. */
export function GymDetailsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, gym } = useMe();
  return (
    role === 'coach' && (
      <>
        <SectionHeader variant="label" title={t('gymSettings.section')} />
        <ListCard>
          <ListRow
            icon="business-outline"
            title={t('gymSettings.row')}
            subtitle={`${gym.name} · ${getTimeZoneCity(gym.timeZone)}`}
            onPress={() => navigation.navigate('EditGym')}
          />
          <ListRow
            icon="flag-outline"
            title={t('reportQueue.title')}
            onPress={() => navigation.navigate('Reports')}
          />
        </ListCard>
      </>
    )
  );
}
