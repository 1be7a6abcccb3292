import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassResponse } from '@/api/generated';
import { BookableClassRow } from '@/components/classes/BookableClassRow';
import { GymTimeNotice } from '@/components/classes/GymTimeNotice';
import {
  Card,
  Chevron,
  IconTile,
  ListSkeleton,
  QueryView,
  RowContent,
  SectionHeader,
} from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useGymToday } from '@/hooks/useGymToday';
import { getClassPhase, isOwnClass } from '@/lib/classes';
import { useWeekClasses } from '@/queries/classes';

const MAX_SUGGESTION_COUNT = 2;

/** Returns the user's own classes or, if there are none, the next adult classes of the day. */
function selectHomeClasses(dayClasses: ClassResponse[], now: number): ClassResponse[] {
  const ownClasses = dayClasses.filter(isOwnClass);
  if (ownClasses.length > 0) {
    return ownClasses;
  }
  return dayClasses
    .filter((item) => item.type !== 'kids' && getClassPhase(item, now) === 'upcoming')
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function StudentTodayClasses(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useGymToday();
  const now = useNow();
  const weekQuery = useWeekClasses(today);

  function openMyTraining(): void {
    navigation.navigate('Tabs', { screen: 'Training' });
  }

  function describeNextClass(weekClasses: ClassResponse[]): string {
    const nextClass = weekClasses.find((item) => item.date > today && isOwnClass(item));
    if (!nextClass) {
      return t('myTraining.openTimetable');
    }
    const { name, date, startTime } = nextClass;
    return t('myTraining.nextClass', { name, when: formatter.formatDateTime(date, startTime) });
  }

  function renderClasses(weekClasses: ClassResponse[]): ReactNode {
    const dayClasses = weekClasses.filter((item) => item.date === today);
    const homeClasses = selectHomeClasses(dayClasses, now);
    if (homeClasses.length > 0) {
      return homeClasses.map((item) => <BookableClassRow key={item.id} classSession={item} />);
    }
    return (
      <Card onPress={openMyTraining}>
        <RowContent
          leading={<IconTile name="calendar-outline" />}
          title={t(dayClasses.length > 0 ? 'myTraining.noneOfMineToday' : 'classes.noneToday')}
          subtitle={describeNextClass(weekClasses)}
          trailing={<Chevron />}
        />
      </Card>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('format.today')}
        action={{ label: t('myTraining.title'), onPress: openMyTraining }}
      />
      <GymTimeNotice />
      <QueryView compact query={weekQuery} skeleton={<ListSkeleton rowCount={1} />}>
        {renderClasses}
      </QueryView>
    </>
  );
}
