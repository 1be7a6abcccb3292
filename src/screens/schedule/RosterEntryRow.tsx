import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconButton, ListCardRow, SectionHeader } from '@/components/ui';
import { useGymToday } from '@/hooks/useGymToday';
import { spacing } from '@/theme';

import { AttendanceToggles, AttendeeRow } from './AttendeeRow';
import type { EntryRowData } from './rosterRows';

interface RosterEntryRowProps {
  row: EntryRowData;
  /** Gives each booking a remove button instead of its attendance toggles. */
  isRemovingBookings: boolean;
  onToggleRemoval: () => void;
  onRemove: () => void;
}

/** A booking, a walk-in or a waitlist entry. The first of a section also shows its heading. */
export function RosterEntryRow({
  row,
  isRemovingBookings,
  onToggleRemoval,
  onRemove,
}: RosterEntryRowProps): ReactNode {
  const { roster, section, index, entry } = row;
  const { classSession } = roster;
  const { t } = useTranslation();
  const today = useGymToday();
  const takesAttendance = section === 'booked' && classSession.date <= today;
  const isLast = index === roster[section].length - 1;

  function renderHeading(): ReactNode {
    const count = roster.booked.filter((booking) => booking.attendanceStatus === 'present').length;
    const titleParts = [
      t(`dayRoster.${section}`),
      section === 'booked' && count > 0 && t('dayRoster.presentCount', { count }),
    ];
    const removalAction = {
      label: t(isRemovingBookings ? 'common.done' : 'dayRoster.removeBookings'),
      onPress: onToggleRemoval,
    };
    return (
      <SectionHeader
        variant="label"
        title={titleParts.filter(Boolean).join(' · ')}
        action={takesAttendance ? removalAction : undefined}
      />
    );
  }

  return (
    <Column gap="md" style={isLast && styles.lastRow}>
      {index === 0 && renderHeading()}
      <ListCardRow isFirst={index === 0} isLast={isLast}>
        <AttendeeRow
          attendee={entry.attendee}
          position={section === 'waitlist' ? index + 1 : undefined}
        >
          {takesAttendance && !isRemovingBookings ? (
            <AttendanceToggles key={row.id} classId={classSession.id} entry={entry} />
          ) : (
            <IconButton
              icon="remove-circle-outline"
              color="danger"
              label={t('dayRoster.removeAttendee', { name: entry.attendee.displayName })}
              onPress={onRemove}
            />
          )}
        </AttendeeRow>
      </ListCardRow>
    </Column>
  );
}

const styles = StyleSheet.create({ lastRow: { paddingBottom: spacing.lg } });
