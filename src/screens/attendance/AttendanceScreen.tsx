import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttendanceCard } from '@/components/AttendanceCard';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { EmptyState, QueryList } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useAttendance } from '@/queries/attendanceHistory';

export function AttendanceScreen({ route }: ScreenProps<'Attendance'>): ReactNode {
  const { t } = useTranslation();
  const attendanceQuery = useAttendance(route.params.attendeeId);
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
        renderItem={(attendance) => <AttendanceCard attendance={attendance} />}
      />
    </Screen>
  );
}
