import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Badge, Card, EmptyState, IconTile, QueryList, RowContent } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import { useAttendance } from '@/queries/attendanceHistory';

const STATUS_STYLES = {
  present: { name: 'checkmark', color: 'success' },
  absent: { name: 'close', color: 'danger' },
} as const;

export function AttendanceScreen({ route }: ScreenProps<'Attendance'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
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
        renderItem={({ classSession: { name, date, startTime }, status }) => (
          <Card accessible>
            <RowContent
              leading={<IconTile {...STATUS_STYLES[status]} />}
              title={name}
              subtitle={`${formatter.formatRelativeDate(date, today)} · ${formatter.formatTime(startTime)}`}
              trailing={
                <Badge
                  color={STATUS_STYLES[status].color}
                  label={t(`attendance.statuses.${status}`)}
                />
              }
            />
          </Card>
        )}
      />
    </Screen>
  );
}
