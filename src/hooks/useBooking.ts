import { useTranslation } from 'react-i18next';

import type { ClassResponse } from '@/api/generated';
import { countFreeSpots, findReservation } from '@/lib/classes';
import { useJoinWaitlist, useReserveSpot } from '@/queries/reservations';
import { showToast } from '@/stores/toast';

import { useErrorMessage } from './useErrorMessage';
import { useIsOnline } from './useIsOnline';
import { useReminderPermissionRequests } from './useReminderSettings';

export interface Booking {
  isFull: boolean;
  isPending: boolean;
  /** Reserves a spot, or joins the waitlist if `isFull`. A toast reports the outcome. */
  requestSpot: () => void;
}

/** Books `classSession` for the child `childId`, or for the user without it. */
export function useBooking(classSession: ClassResponse, childId?: string): Booking {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { requestPermissionOnce } = useReminderPermissionRequests();
  const reserveSpot = useReserveSpot();
  const joinWaitlist = useJoinWaitlist();
  const isFull = countFreeSpots(classSession) === 0;

  function handleSuccess(updatedClass: ClassResponse): void {
    const hasSpot = findReservation(updatedClass, childId)?.status === 'booked';
    const { name } = updatedClass;
    showToast(t(hasSpot ? 'booking.bookedToast' : 'booking.waitlistToast', { name }));
    requestPermissionOnce();
  }

  function handleError(error: unknown): void {
    showToast(isOnline ? getErrorMessage(error) : t('booking.needsConnection'), 'danger');
  }

  return {
    isFull,
    isPending: reserveSpot.isPending || joinWaitlist.isPending,
    requestSpot: () =>
      (isFull ? joinWaitlist : reserveSpot).mutate(
        { path: { id: classSession.id }, body: { childId } },
        { onSuccess: handleSuccess, onError: handleError },
      ),
  };
}
