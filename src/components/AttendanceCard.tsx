import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceResponse } from '@/api/generated';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

import { Badge, Card, IconTile, RowContent } from './ui';

const STATUS_STYLES = {
  present: { name: 'checkmark', color: 'success' },
  absent: { name: 'close', color: 'danger' },
} as const;

export function AttendanceCard({ attendance }: { attendance: AttendanceResponse }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { classSession, status } = attendance;
  const { name, date, startTime } = classSession;
  return (
    <Card accessible>
      <RowContent
        leading={<IconTile {...STATUS_STYLES[status]} />}
        title={name}
        subtitle={`${formatter.formatRelativeDate(date, today)} · ${formatter.formatTime(startTime)}`}
        trailing={
          <Badge color={STATUS_STYLES[status].color} label={t(`attendance.statuses.${status}`)} />
        }
      />
    </Card>
  );
}
