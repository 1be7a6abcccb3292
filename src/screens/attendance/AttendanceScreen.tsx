import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceResponse } from '@/api/generated';
import { AttendanceCard } from '@/components/AttendanceCard';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { EmptyState, QueryList, SectionHeader } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import { useAttendance } from '@/queries/attendanceHistory';

export function AttendanceScreen({ route }: ScreenProps<'Attendance'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const attendanceQuery = useAttendance(route.params.attendeeId);

  function formatMonth({ classSession }: AttendanceResponse): string {
    return formatter.formatDate(classSession.date, 'monthYear');
  }

  return (
    <Screen header={<StackHeader title={t('attendance.title')} />}>
      <QueryList
        query={attendanceQuery}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            title={t('attendance.emptyTitle')}
            message={t('attendance.emptyMessage')}
          />
        }
        renderItem={(attendance, previousAttendance) => (
          <>
            {(!previousAttendance ||
              formatMonth(previousAttendance) !== formatMonth(attendance)) && (
              <SectionHeader variant="label" title={formatMonth(attendance)} />
            )}
            <AttendanceCard attendance={attendance} />
          </>
        )}
      />
    </Screen>
  );
}
