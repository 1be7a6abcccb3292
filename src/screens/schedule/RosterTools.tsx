import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ClassRosterResponse } from '@/api/generated';
import { ClassGameActions } from '@/components/games/ClassGameList';
import { Button, ButtonRow, EmptyState, ErrorNotice, FadeIn } from '@/components/ui';
import { useGymToday } from '@/hooks/useGymToday';
import { useMarkAttendance } from '@/queries/attendance';
import { spacing } from '@/theme';

import { WalkInSheet } from './WalkInSheet';

interface RosterToolsProps {
  roster: ClassRosterResponse;
}

function AttendanceActions({ roster }: RosterToolsProps): ReactNode {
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
      <ButtonRow>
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
      </ButtonRow>
      <ErrorNotice error={markAttendance.error} />
      {isAddingWalkIn && <WalkInSheet roster={roster} onClose={() => setIsAddingWalkIn(false)} />}
    </>
  );
}

/** The tools above the attendees of one class. Attendance opens on the day of the class. */
export function RosterTools({ roster }: RosterToolsProps): ReactNode {
  const { classSession, booked } = roster;
  const { t } = useTranslation();
  const isAttendanceOpen = classSession.date <= useGymToday();
  return (
    <FadeIn style={styles.tools}>
      <ClassGameActions classSession={classSession} />
      {isAttendanceOpen && <AttendanceActions roster={roster} />}
      {booked.length === 0 && (
        <EmptyState
          compact
          icon="people-outline"
          title={t('dayRoster.noBookingsTitle')}
          message={t('dayRoster.noBookingsMessage')}
        />
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  tools: { gap: spacing.xs },
});
