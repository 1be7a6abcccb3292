import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ClassRosterResponse, RosterEntryResponse } from '@/api/generated';
import { ClassGameActions } from '@/components/games/ClassGameList';
import {
  Button,
  EmptyState,
  ErrorNotice,
  FadeIn,
  IconButton,
  ListCard,
  Row,
  SectionHeader,
} from '@/components/ui';
import { useGymToday } from '@/hooks/useGymToday';
import { useMarkAttendance } from '@/queries/attendance';
import { spacing } from '@/theme';

import { AttendanceToggles, AttendeeRow } from './AttendeeRow';
import { RemoveAttendeeSheet } from './RemoveAttendeeSheet';
import { WalkInSheet } from './WalkInSheet';

interface ClassRosterProps {
  roster: ClassRosterResponse;
}

function AttendanceActions({ roster }: ClassRosterProps): ReactNode {
  const { t } = useTranslation();
  const markAttendance = useMarkAttendance();
  const [isAddingWalkIn, setIsAddingWalkIn] = useState(false);
  const unmarkedIds = roster.booked
    .filter((entry) => entry.attendanceStatus === null)
    .map((entry) => entry.attendee.id);
  const hasMarks = unmarkedIds.length < roster.booked.length;

  function markUnmarkedPresent(): void {
    markAttendance.mutate({
      path: { id: roster.classSession.id },
      body: { attendeeIds: unmarkedIds, status: 'present' },
    });
  }

  return (
    <>
      <Row wrap style={styles.actions}>
        {unmarkedIds.length > 0 && (
          <Button
            size="small"
            icon="checkmark-done"
            label={t(hasMarks ? 'dayRoster.markRest' : 'dayRoster.markAll')}
            isBusy={markAttendance.isPending}
            onPress={markUnmarkedPresent}
          />
        )}
        <Button
          size="small"
          variant="secondary"
          icon="person-add-outline"
          label={t('dayRoster.addWalkIn')}
          onPress={() => setIsAddingWalkIn(true)}
        />
      </Row>
      <ErrorNotice error={markAttendance.error} />
      {isAddingWalkIn && <WalkInSheet roster={roster} onClose={() => setIsAddingWalkIn(false)} />}
    </>
  );
}

/** The bookings, walk-ins and waitlist of one class. Attendance opens on the day of the class. */
export function ClassRoster({ roster }: ClassRosterProps): ReactNode {
  const { classSession, booked, waitlist, walkIns } = roster;
  const { t } = useTranslation();
  const isAttendanceOpen = classSession.date <= useGymToday();
  const [isRemovingBookings, setIsRemovingBookings] = useState(false);
  const [entryToRemove, setEntryToRemove] = useState<RosterEntryResponse | null>(null);
  const presentCount = booked.filter((entry) => entry.attendanceStatus === 'present').length;
  const bookedTitle = [
    t('dayRoster.booked'),
    presentCount > 0 && t('dayRoster.presentCount', { count: presentCount }),
  ];
  const removalModeAction = {
    label: t(isRemovingBookings ? 'common.done' : 'dayRoster.removeBookings'),
    onPress: () => setIsRemovingBookings(!isRemovingBookings),
  };

  function renderRemovableRow(entry: RosterEntryResponse, position?: number): ReactNode {
    return (
      <AttendeeRow key={entry.attendee.id} attendee={entry.attendee} position={position}>
        <IconButton
          icon="remove-circle-outline"
          color="danger"
          label={t('dayRoster.removeAttendee', { name: entry.attendee.displayName })}
          onPress={() => setEntryToRemove(entry)}
        />
      </AttendeeRow>
    );
  }

  function renderBookedRow(entry: RosterEntryResponse): ReactNode {
    return isAttendanceOpen && !isRemovingBookings ? (
      <AttendeeRow key={entry.attendee.id} attendee={entry.attendee}>
        <AttendanceToggles classId={classSession.id} entry={entry} />
      </AttendeeRow>
    ) : (
      renderRemovableRow(entry)
    );
  }

  return (
    <FadeIn style={styles.roster}>
      <ClassGameActions classSession={classSession} />
      {isAttendanceOpen && <AttendanceActions roster={roster} />}
      {booked.length > 0 ? (
        <>
          <SectionHeader
            variant="label"
            title={bookedTitle.filter(Boolean).join(' · ')}
            action={isAttendanceOpen ? removalModeAction : undefined}
          />
          <ListCard>{booked.map(renderBookedRow)}</ListCard>
        </>
      ) : (
        <EmptyState
          compact
          icon="people-outline"
          title={t('dayRoster.noBookingsTitle')}
          message={t('dayRoster.noBookingsMessage')}
        />
      )}
      {walkIns.length > 0 && (
        <>
          <SectionHeader variant="label" title={t('dayRoster.walkIns')} />
          <ListCard>{walkIns.map((entry) => renderRemovableRow(entry))}</ListCard>
        </>
      )}
      {waitlist.length > 0 && (
        <>
          <SectionHeader variant="label" title={t('dayRoster.waitlist')} />
          <ListCard>
            {waitlist.map((entry, index) => renderRemovableRow(entry, index + 1))}
          </ListCard>
        </>
      )}
      {entryToRemove && (
        <RemoveAttendeeSheet
          classSession={classSession}
          entry={entryToRemove}
          onClose={() => setEntryToRemove(null)}
        />
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  roster: { gap: spacing.md, paddingBottom: spacing.md },
  actions: { rowGap: spacing.none },
});
