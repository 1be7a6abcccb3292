import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AttendanceResponse } from '@/api/generated';
import { useFormatter } from '@/hooks/useFormatter';
import { colors, radii, sizes, spacing } from '@/theme';

import { Badge, Card, Column, Row, Text } from './ui';

const STATUS_COLORS = { present: 'success', absent: 'danger' } as const;

export function AttendanceCard({ attendance }: { attendance: AttendanceResponse }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { classSession, status } = attendance;
  const { name, date, startTime } = classSession;
  return (
    <Card accessible>
      <Row gap="md">
        <Column align="center" justify="center" style={styles.date}>
          <Text variant="caption" color="muted">
            {formatter.formatDate(date, 'monthShort')}
          </Text>
          <Text variant="section">{formatter.formatDate(date, 'day')}</Text>
        </Column>
        <Row flex wrap justify="space-between" gap="xs">
          <Column style={styles.texts}>
            <Text variant="bodyStrong">{name}</Text>
            <Text
              variant="secondary"
              color="muted"
            >{`${formatter.formatDate(date, 'weekdayShort')} · ${formatter.formatTime(startTime)}`}</Text>
          </Column>
          <Badge color={STATUS_COLORS[status]} label={t(`attendance.statuses.${status}`)} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { maxWidth: '100%' },
  date: {
    minWidth: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
});
