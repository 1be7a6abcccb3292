import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildResponse, ClassResponse, ReservationResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import {
  CancelReservationSheet,
  ReservationBadge,
  ReserveButton,
} from '@/components/classes/ReservationControls';
import {
  IconButton,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  Row,
  SectionHeader,
} from '@/components/ui';
import { useBooking } from '@/hooks/useBooking';
import { findReservation } from '@/lib/classes';
import { useChildren } from '@/queries/children';

interface ChildRowProps {
  classSession: ClassResponse;
  child: ChildResponse;
}

function ChildRow({ classSession, child }: ChildRowProps): ReactNode {
  const { t } = useTranslation();
  const booking = useBooking(classSession, child.id);
  const [reservationToCancel, setReservationToCancel] = useState<ReservationResponse | null>(null);
  const reservation = findReservation(classSession, child.id);
  return (
    <>
      <ListRow
        leading={<Avatar size="small" person={{ id: child.id, displayName: child.name }} />}
        title={child.name}
        trailing={
          reservation ? (
            <Row gap="none">
              <ReservationBadge reservation={reservation} />
              <IconButton
                icon="close-circle-outline"
                color="muted"
                label={`${t('booking.cancel')}, ${child.name}`}
                onPress={() => setReservationToCancel(reservation)}
              />
            </Row>
          ) : (
            <ReserveButton booking={booking} subject={child.name} />
          )
        }
      />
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

/** Books and cancels a spot for each of a parent's children. */
export function ChildReservations({ classSession }: { classSession: ClassResponse }): ReactNode {
  const { t } = useTranslation();
  const childrenQuery = useChildren();
  return (
    <QueryView compact query={childrenQuery} skeleton={<ListSkeleton rowCount={1} />}>
      {(children) =>
        children.length > 0 && (
          <>
            <SectionHeader title={t('booking.children')} />
            <ListCard>
              {children.map((child) => (
                <ChildRow key={child.id} classSession={classSession} child={child} />
              ))}
            </ListCard>
          </>
        )
      }
    </QueryView>
  );
}
