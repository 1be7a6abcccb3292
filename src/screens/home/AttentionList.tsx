import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DashboardResponse } from '@/api/generated';
import { IconTile, ListCard, ListRow, SectionHeader } from '@/components/ui';

export function AttentionList({ dashboard }: { dashboard: DashboardResponse }): ReactNode {
  const { topStruggle, openReportCount, unansweredCheckInCount, inactiveCount, inactiveStudents } =
    dashboard;
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (
    !topStruggle &&
    openReportCount === 0 &&
    unansweredCheckInCount === 0 &&
    inactiveCount === 0
  ) {
    return null;
  }
  const inactiveNames = inactiveStudents.map((student) => student.displayName).join(', ');
  return (
    <>
      <SectionHeader title={t('dashboard.attention')} />
      <ListCard>
        {openReportCount > 0 && (
          <ListRow
            leading={<IconTile name="flag" color="danger" />}
            title={t('reportQueue.openCount', { count: openReportCount })}
            onPress={() => navigation.navigate('Reports')}
          />
        )}
        {unansweredCheckInCount > 0 && (
          <ListRow
            leading={<IconTile name="pulse" />}
            title={t('dashboard.unanswered', { count: unansweredCheckInCount })}
            onPress={() => navigation.navigate('CheckInInbox')}
          />
        )}
        {inactiveCount > 0 && (
          <ListRow
            leading={<IconTile name="moon" color="warning" />}
            title={t('dashboard.inactive', { count: inactiveCount })}
            subtitle={inactiveCount > inactiveStudents.length ? `${inactiveNames}…` : inactiveNames}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Roster', params: { group: 'inactive' } })
            }
          />
        )}
        {topStruggle && (
          <ListRow
            leading={<IconTile name="trending-down" color="danger" />}
            title={t('dashboard.topStruggle', { system: t(`systems.${topStruggle.system}`) })}
            subtitle={t('dashboard.topStruggleHint', { count: topStruggle.studentCount })}
            onPress={() => navigation.navigate('PlanWeek', { focus: topStruggle.system })}
          />
        )}
      </ListCard>
    </>
  );
}
