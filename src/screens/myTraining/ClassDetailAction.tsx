import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassResponse, ReservationResponse } from '@/api/generated';
import { CancelReservationSheet } from '@/components/classes/ReservationControls';
import { Button, Text } from '@/components/ui';
import { useBooking } from '@/hooks/useBooking';
import { useNow } from '@/hooks/useClock';
import { useIsOnline } from '@/hooks/useIsOnline';
import { findReservation, getClassPhase } from '@/lib/classes';
import { useTrainingLogs } from '@/queries/trainingLogs';

interface ActionProps {
  classSession: ClassResponse;
}

function BookingAction({ classSession }: ActionProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const booking = useBooking(classSession);
  const [reservationToCancel, setReservationToCancel] = useState<ReservationResponse | null>(null);
  const reservation = findReservation(classSession);
  return (
    <>
      {!isOnline && (
        <Text variant="secondary" color="warning" align="center">
          {t('booking.needsConnection')}
        </Text>
      )}
      {reservation ? (
        <Button
          variant="secondary"
          label={t(reservation.status === 'booked' ? 'booking.cancel' : 'booking.leaveWaitlist')}
          disabled={!isOnline}
          onPress={() => setReservationToCancel(reservation)}
        />
      ) : (
        <Button
          label={t(booking.isFull ? 'booking.joinWaitlist' : 'booking.reserveSpot')}
          disabled={!isOnline}
          isBusy={booking.isPending}
          onPress={booking.requestSpot}
        />
      )}
      {reservationToCancel && (
        <CancelReservationSheet
          classSession={classSession}
          reservation={reservationToCancel}
          onClose={() => setReservationToCancel(null)}
        />
      )}
    </>
  );
}

function LogAction({ classSession }: ActionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const log = useTrainingLogs().data?.find(({ classId }) => classId === classSession.id);
  return log ? (
    <Button
      variant="secondary"
      icon="journal-outline"
      label={t('classLog.viewLog')}
      onPress={() => navigation.navigate('SessionDetail', { logId: log.id })}
    />
  ) : (
    <Button
      icon="add"
      label={t('classLog.logClass')}
      onPress={() => navigation.navigate('SessionLog', { classSession })}
    />
  );
}

/** Booking before a class begins, and logging from then on. */
export function ClassDetailAction({ classSession }: ActionProps): ReactNode {
  return getClassPhase(classSession, useNow()) === 'upcoming' ? (
    <BookingAction classSession={classSession} />
  ) : (
    <LogAction classSession={classSession} />
  );
}
