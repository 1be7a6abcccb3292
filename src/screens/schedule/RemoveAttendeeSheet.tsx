import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassResponse, RosterEntryResponse } from '@/api/generated';
import { ConfirmSheet } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { getClassPhase } from '@/lib/classes';
import { useMarkAttendance } from '@/queries/attendance';
import { useRemoveReservation } from '@/queries/reservations';
import { showToast } from '@/stores/toast';

interface RemoveAttendeeSheetProps {
  classSession: ClassResponse;
  entry: RosterEntryResponse;
  onClose: () => void;
}

/** Confirms removing a booking, a waitlist entry or a walk-in. */
export function RemoveAttendeeSheet({
  classSession,
  entry: { attendee, reservationId },
  onClose,
}: RemoveAttendeeSheetProps): ReactNode {
  const { t } = useTranslation();
  const removeReservation = useRemoveReservation();
  const markAttendance = useMarkAttendance();
  const { isPending, error } = reservationId ? removeReservation : markAttendance;
  const isUpcoming = getClassPhase(classSession, useNow()) === 'upcoming';
  const name = attendee.displayName;
  const reservationMessage = t(
    isUpcoming ? 'dayRoster.removeUpcomingMessage' : 'dayRoster.removePastMessage',
  );

  function handleRemoved(): void {
    showToast(t('dayRoster.removed', { name }));
    onClose();
  }

  function removeEntry(): void {
    const { id } = classSession;
    if (reservationId) {
      removeReservation.mutate({ path: { id, reservationId } }, { onSuccess: handleRemoved });
    } else {
      const body = { attendeeIds: [attendee.id], status: null };
      markAttendance.mutate({ path: { id }, body }, { onSuccess: handleRemoved });
    }
  }

  return (
    <ConfirmSheet
      title={t('dayRoster.removeTitle', { name, className: classSession.name })}
      message={reservationId ? reservationMessage : t('dayRoster.removeWalkInMessage')}
      confirmLabel={t('dayRoster.remove')}
      isBusy={isPending}
      error={error}
      onConfirm={removeEntry}
      onClose={onClose}
    />
  );
}
