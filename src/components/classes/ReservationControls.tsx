import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassResponse, ReservationResponse } from '@/api/generated';
import { Badge, Button, ConfirmSheet } from '@/components/ui';
import type { Booking } from '@/hooks/useBooking';
import { useFormatter } from '@/hooks/useFormatter';
import { useCancelReservation } from '@/queries/reservations';
import { showToast } from '@/stores/toast';

export function ReservationBadge({ reservation }: { reservation: ReservationResponse }): ReactNode {
  const { t } = useTranslation();
  return reservation.status === 'booked' ? (
    <Badge color="success" icon="checkmark-circle" label={t('booking.booked')} />
  ) : (
    <Badge
      color="warning"
      label={t('booking.waitlistPosition', { position: reservation.waitlistPosition })}
    />
  );
}

interface ReserveButtonProps {
  booking: Booking;
  /** Tells a screen reader which class or child the button books. */
  subject: string;
}

/** The small Reserve button of a row. In a full class, it offers the waitlist. */
export function ReserveButton({ booking, subject }: ReserveButtonProps): ReactNode {
  const { t } = useTranslation();
  const actionName = t(booking.isFull ? 'booking.joinWaitlist' : 'booking.reserve');
  return (
    <Button
      size="small"
      variant="secondary"
      label={t(booking.isFull ? 'booking.joinWaitlistShort' : 'booking.reserve')}
      accessibilityLabel={`${actionName}, ${subject}`}
      isBusy={booking.isPending}
      onPress={booking.requestSpot}
    />
  );
}

interface CancelReservationSheetProps {
  classSession: ClassResponse;
  /** Keep it in state: the class loses it before the sheet closes. */
  reservation: ReservationResponse;
  onClose: () => void;
}

/** Confirms cancelling a booking or leaving the waitlist. */
export function CancelReservationSheet({
  classSession,
  reservation,
  onClose,
}: CancelReservationSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const cancelReservation = useCancelReservation();
  const hasSpot = reservation.status === 'booked';
  const question = t(hasSpot ? 'booking.cancelTitle' : 'booking.leaveTitle');

  function handleCancelled(): void {
    showToast(t(hasSpot ? 'booking.cancelledToast' : 'booking.leftToast'));
    onClose();
  }

  return (
    <ConfirmSheet
      title={reservation.childName ? `${reservation.childName} · ${question}` : question}
      message={t(hasSpot ? 'booking.cancelMessage' : 'booking.leaveMessage', {
        name: classSession.name,
        date: formatter.formatDate(classSession.date, 'weekdayMonthDayLong'),
      })}
      confirmLabel={t(hasSpot ? 'booking.cancel' : 'booking.leaveWaitlist')}
      cancelLabel={t('booking.keep')}
      isBusy={cancelReservation.isPending}
      error={cancelReservation.error}
      onConfirm={() =>
        cancelReservation.mutate(
          { path: { id: classSession.id }, query: { childId: reservation.childId } },
          { onSuccess: handleCancelled },
        )
      }
      onClose={onClose}
    />
  );
}
