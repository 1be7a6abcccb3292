import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CoachClassRow } from '@/components/classes/CoachClassRow';
import { EmptySchedule } from '@/components/classes/EmptySchedule';
import { GymTimeNotice } from '@/components/classes/GymTimeNotice';
import { Chevron, EmptyState, ListSkeleton, QueryView, SectionHeader } from '@/components/ui';
import { useGymToday } from '@/hooks/useGymToday';
import { useDayClasses } from '@/queries/classes';
import { useClassSeries } from '@/queries/classSeries';

function NoClassesToday(): ReactNode {
  const { t } = useTranslation();
  const isTimetableEmpty = useClassSeries().data?.length === 0;
  return isTimetableEmpty ? (
    <EmptySchedule compact />
  ) : (
    <EmptyState
      compact
      icon="cafe-outline"
      title={t('classes.noneToday')}
      message={t('schedule.freeDayMessage')}
    />
  );
}

export function GymTodayClasses(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useGymToday();
  const classesQuery = useDayClasses(today);
  return (
    <>
      <SectionHeader
        title={t('schedule.todaysClasses')}
        action={{
          label: t('dayRoster.title'),
          onPress: () => navigation.navigate('DayRoster', { date: today }),
        }}
      />
      <GymTimeNotice />
      <QueryView compact query={classesQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(classes) =>
          classes.length > 0 ? (
            classes.map((item) => (
              <CoachClassRow key={item.id} classSession={item} trailing={<Chevron />} />
            ))
          ) : (
            <NoClassesToday />
          )
        }
      </QueryView>
    </>
  );
}
