import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassResponse } from '@/api/generated';
import { useNow } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { getClassPhase, isMoved } from '@/lib/classes';

import { ClassRow, type ClassRowProps } from './ClassRow';

interface CoachClassRowProps extends Partial<
  Pick<ClassRowProps, 'onPress' | 'trailing' | 'action' | 'highlighted' | 'isExpanded'>
> {
  classSession: ClassResponse;
}

/** A class with its booking counts. By default it opens the day roster. */
export function CoachClassRow({ classSession, ...rowProps }: CoachClassRowProps): ReactNode {
  const { id, date, bookedCount, waitlistCount, capacity, seriesStartTime, games } = classSession;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const phase = getClassPhase(classSession, useNow());
  const facts = [
    phase === 'inProgress' && t('classes.inProgress'),
    t('classes.bookedOfCapacity', { bookedCount, capacity }),
    phase === 'upcoming' && waitlistCount > 0 && t('classes.waitingCount', { waitlistCount }),
    games.length > 0 && t('games.count', { count: games.length }),
    isMoved(classSession) &&
      t('classes.movedFrom', { time: formatter.formatTime(seriesStartTime) }),
  ];
  return (
    <ClassRow
      item={classSession}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('DayRoster', { date, classId: id })}
      {...rowProps}
    />
  );
}
