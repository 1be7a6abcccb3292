import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { parseApiError } from '@/api/ApiError';
import type { ClassResponse, ReservationResponse } from '@/api/generated';
import { GymTimeNotice } from '@/components/classes/GymTimeNotice';
import { ClassGameList } from '@/components/games/ClassGameList';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Card,
  CardSkeleton,
  EmptyState,
  getDisplayableData,
  IconButton,
  IconTile,
  ListCard,
  QueryView,
  RowContent,
  ScrollContent,
} from '@/components/ui';
import { useActiveView } from '@/hooks/useActiveView';
import { useNow } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { findReservation, getClassPhase } from '@/lib/classes';
import type { ScreenProps } from '@/navigation/types';
import { useClass } from '@/queries/classes';
import { useMe } from '@/queries/me';

import { ChildReservations } from './ChildReservations';
import { ClassDetailAction } from './ClassDetailAction';
import { ClassPickSwitch } from './ClassPickSwitch';
import { ClassSummaryCard } from './ClassSummaryCard';

function ReservationCard({ reservation }: { reservation: ReservationResponse }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {reservation.status === 'booked' ? (
        <RowContent
          leading={<IconTile name="checkmark-circle" color="success" />}
          title={t('booking.bookedTitle')}
          subtitle={t('booking.bookedMessage')}
        />
      ) : (
        <RowContent
          leading={<IconTile name="hourglass" color="warning" />}
          title={t('booking.waitlistTitle', { position: reservation.waitlistPosition })}
          subtitle={t('booking.waitlistMessage')}
        />
      )}
    </Card>
  );
}

function ClassDetail({ classSession }: { classSession: ClassResponse }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { role } = useMe();
  const { activeView } = useActiveView();
  const phase = getClassPhase(classSession, useNow());
  const reservation = findReservation(classSession);
  return (
    <>
      <ClassSummaryCard classSession={classSession} phase={phase} />
      <GymTimeNotice />
      {phase === 'upcoming' && reservation && <ReservationCard reservation={reservation} />}
      {activeView !== 'family' && (
        <ListCard>
          <ClassPickSwitch
            seriesId={classSession.seriesId}
            isPicked={classSession.isPicked}
            title={t('myTraining.oneOfMine')}
            subtitle={t('classes.everyWeekday', {
              weekday: formatter.formatDate(classSession.date, 'weekdayLong'),
              time: formatter.formatTime(classSession.seriesStartTime),
            })}
          />
        </ListCard>
      )}
      {phase === 'upcoming' && role === 'parent' && (
        <ChildReservations classSession={classSession} />
      )}
      <ClassGameList classSession={classSession} />
    </>
  );
}

export function ClassDetailScreen({ navigation, route }: ScreenProps<'ClassDetail'>): ReactNode {
  const { classId } = route.params;
  const { t } = useTranslation();
  const { role } = useMe();
  const { activeView } = useActiveView();
  const classQuery = useClass(classId);
  const classSession = getDisplayableData(classQuery);
  // The footer books the adult. In the Family view it would be mistaken for booking a child.
  const hasFooter = classSession && (activeView !== 'family' || findReservation(classSession));
  const rosterButton = classSession && role === 'coach' && (
    <IconButton
      icon="people-outline"
      label={t('dayRoster.title')}
      onPress={() => navigation.navigate('DayRoster', { date: classSession.date, classId })}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t('classes.class')} action={rosterButton} />}
      footer={hasFooter && <ClassDetailAction classSession={classSession} />}
    >
      <ScrollContent>
        {parseApiError(classQuery.error).code === 'not_found' ? (
          <EmptyState
            icon="calendar"
            title={t('classes.cancelledTitle')}
            message={t('classes.cancelledMessage')}
          />
        ) : (
          <QueryView query={classQuery} skeleton={<CardSkeleton heights={[170, 90]} />}>
            {(loadedClass) => <ClassDetail classSession={loadedClass} />}
          </QueryView>
        )}
      </ScrollContent>
    </Screen>
  );
}
