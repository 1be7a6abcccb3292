import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AttendanceStatus, AttendeeResponse, RosterEntryResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Belt } from '@/components/Belt';
import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useMarkAttendance } from '@/queries/attendance';
import { showToast } from '@/stores/toast';
import { colors, radii, sizes, spacing } from '@/theme';

const TOGGLES = [
  { status: 'present', icon: 'checkmark', color: 'success', labelKey: 'dayRoster.markPresent' },
  { status: 'absent', icon: 'close', color: 'danger', labelKey: 'dayRoster.markAbsent' },
] as const;

interface AttendeeRowProps {
  attendee: AttendeeResponse;
  /** The position on the waitlist. */
  position?: number;
  /** The controls at the end of the row. */
  children: ReactNode;
}

export function AttendeeRow({ attendee, position, children }: AttendeeRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      {position !== undefined && (
        <Text variant="secondaryStrong" color="warning">
          {position}
        </Text>
      )}
      <Avatar person={attendee} />
      <Column flex gap="xxs" style={styles.identity}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {attendee.displayName}
        </Text>
        {attendee.belt && <Belt belt={attendee.belt} stripes={attendee.stripes} />}
        {attendee.parentName !== null && (
          <Text variant="secondary" color="muted" numberOfLines={1}>
            {t('dayRoster.parent', { name: attendee.parentName })}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

interface AttendanceTogglesProps {
  classId: string;
  entry: RosterEntryResponse;
}

/** Present and absent. A change shows at once, and tapping the active one clears the mark. */
export function AttendanceToggles({ classId, entry }: AttendanceTogglesProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const markAttendance = useMarkAttendance((error) => showToast(getErrorMessage(error), 'danger'));
  const currentStatus = markAttendance.isPending
    ? markAttendance.variables.body.status
    : entry.attendanceStatus;

  function saveStatus(status: AttendanceStatus | null): void {
    markAttendance.mutate({
      path: { id: classId },
      body: { attendeeIds: [entry.attendee.id], status },
    });
  }

  return (
    <Row gap="none">
      {TOGGLES.map(({ status, icon, color, labelKey }) => {
        const isActive = status === currentStatus;
        return (
          <Touchable
            key={status}
            role="checkbox"
            aria-checked={isActive}
            aria-label={t(labelKey, { name: entry.attendee.displayName })}
            onPress={() => saveStatus(isActive ? null : status)}
            style={styles.target}
          >
            <View style={[styles.toggle, isActive && { backgroundColor: colors[color] }]}>
              <Icon name={icon} color={isActive ? 'onPrimary' : 'muted'} />
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, paddingVertical: spacing.sm, marginRight: -spacing.xs },
  identity: { marginLeft: spacing.xxs },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 3 },
  toggle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
});
