import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassResponse } from '@/api/generated';
import { Badge, Card, Column, ProgressBar, Row, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { type ClassPhase, countFreeSpots, isMoved } from '@/lib/classes';
import { useMe } from '@/queries/me';
import { classTypeColors } from '@/theme';

interface ClassSummaryCardProps {
  classSession: ClassResponse;
  phase: ClassPhase;
}

export function ClassSummaryCard({ classSession, phase }: ClassSummaryCardProps): ReactNode {
  const { name, type, date, startTime, endTime, bookedCount, waitlistCount, capacity } =
    classSession;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const me = useMe();
  const timeRange = `${formatter.formatTime(startTime)} – ${formatter.formatTime(endTime)}`;
  const occupancy = t('classes.bookedOfCapacity', { bookedCount, capacity });

  function describeAvailability(): string {
    if (phase !== 'upcoming') {
      return t(`classes.${phase}`);
    }
    const count = countFreeSpots(classSession);
    return count > 0 ? t('classes.spotsLeft', { count }) : t('classes.full');
  }

  return (
    <Card highlighted>
      <Row wrap>
        <Badge color={classTypeColors[type]} label={t(`classTypes.${type}`)} />
        {isMoved(classSession) && (
          <Badge
            color="warning"
            icon="time"
            label={t('classes.movedFrom', {
              time: formatter.formatTime(classSession.seriesStartTime),
            })}
          />
        )}
        {classSession.presentAttendeeIds.includes(me.id) && (
          <Badge color="success" icon="checkmark" label={t('booking.attended')} />
        )}
      </Row>
      <Column>
        <Text role="heading" variant="title">
          {name}
        </Text>
        <Text color="muted">{`${formatter.formatDate(date, 'weekdayMonthDay')} · ${timeRange}`}</Text>
      </Column>
      <Column gap="sm">
        <Row wrap justify="space-between" gap="xs">
          <Text variant="bodyStrong">{describeAvailability()}</Text>
          <Text variant="secondary" color="muted">
            {phase === 'upcoming' && waitlistCount > 0
              ? `${occupancy} · ${t('classes.waitingCount', { waitlistCount })}`
              : occupancy}
          </Text>
        </Row>
        <ProgressBar label={occupancy} fraction={bookedCount / capacity} />
      </Column>
    </Card>
  );
}
