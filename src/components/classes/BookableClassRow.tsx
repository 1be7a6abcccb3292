import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassResponse } from '@/api/generated';
import { Badge, Chevron } from '@/components/ui';
import { useBooking } from '@/hooks/useBooking';
import { useNow } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { countFreeSpots, findReservation, getClassPhase, isMoved } from '@/lib/classes';
import { useMe } from '@/queries/me';

import { ClassRow, type ClassRowProps } from './ClassRow';
import { ReservationBadge, ReserveButton } from './ReservationControls';

interface BookableClassRowProps {
  classSession: ClassResponse;
  /** Shows and books the spot of this child instead of the user's own. */
  childId?: string;
  highlighted?: boolean;
}

/** A class as a member sees it, with Reserve in the row. It opens Class Detail. */
export function BookableClassRow({
  classSession,
  childId,
  highlighted,
}: BookableClassRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const me = useMe();
  const phase = getClassPhase(classSession, useNow());
  const booking = useBooking(classSession, childId);
  const reservation = findReservation(classSession, childId);
  const rowProps = {
    item: classSession,
    highlighted,
    onPress: () => navigation.navigate('ClassDetail', { classId: classSession.id }),
  };

  function describeAvailability(): Pick<ClassRowProps, 'subtitle' | 'subtitleColor'> {
    const spots = booking.isFull
      ? t('classes.full')
      : t('classes.spotsLeft', { count: countFreeSpots(classSession) });
    if (!isMoved(classSession)) {
      const count = classSession.games.length;
      return { subtitle: count > 0 ? `${spots} · ${t('games.count', { count })}` : spots };
    }
    const move = t('classes.movedFrom', {
      time: formatter.formatTime(classSession.seriesStartTime),
    });
    return { subtitle: booking.isFull ? `${move} · ${spots}` : move, subtitleColor: 'warning' };
  }

  if (phase !== 'upcoming') {
    const wasPresent = classSession.presentAttendeeIds.includes(childId ?? me.id);
    return (
      <ClassRow
        {...rowProps}
        isPast={phase === 'finished'}
        subtitle={t(`classes.${phase}`)}
        subtitleColor={phase === 'inProgress' ? 'accent' : 'muted'}
        trailing={
          wasPresent ? <Badge icon="checkmark" label={t('booking.attended')} /> : <Chevron />
        }
      />
    );
  }

  const upcomingProps = { ...rowProps, ...describeAvailability() };
  if (reservation) {
    return (
      <ClassRow {...upcomingProps} trailing={<ReservationBadge reservation={reservation} />} />
    );
  }
  // Reserve would book the adult. Class Detail offers a spot for each of their children.
  if (classSession.type === 'kids' && !childId) {
    return <ClassRow {...upcomingProps} trailing={<Chevron />} />;
  }
  const start = formatter.formatDateTime(classSession.date, classSession.startTime);
  return (
    <ClassRow
      {...upcomingProps}
      action={<ReserveButton booking={booking} subject={`${classSession.name}, ${start}`} />}
    />
  );
}
