import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StudentResponse, System } from '@/api/generated';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { getFocusLabel } from '@/i18n/focusLabel';
import type { ColorName } from '@/theme';

import { Badge, Column, Icon, type IconName, Row, Text } from './ui';

interface StudentProps {
  student: StudentResponse;
}

export function LastSessionText({
  student: { lastTrainingDate, isInactive },
}: StudentProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();

  function describeDate(date: string): string {
    const count = dayjs(today).diff(date, 'day');
    return count > 1 ? t('roster.daysAgo', { count }) : formatter.formatRelativeDate(date, today);
  }

  return (
    <Text variant="secondary" color={isInactive ? 'warning' : 'muted'}>
      {lastTrainingDate ? describeDate(lastTrainingDate) : t('roster.noSessions')}
    </Text>
  );
}

export function StreakBadge({ student: { streakDays } }: StudentProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      icon="flame"
      color={streakDays > 0 ? 'streak' : 'muted'}
      label={String(streakDays)}
      accessibilityLabel={t('progress.streak', { count: streakDays })}
    />
  );
}

interface Signal {
  icon: IconName;
  color: ColorName;
  label: string;
  value: string | null;
  emptyText: string;
}

/** Strengths, struggles and focus. `compact` shows the top system of each, without labels. */
export function StudentSignals({
  student,
  compact,
}: StudentProps & { compact?: boolean }): ReactNode {
  const { t } = useTranslation();

  function joinSystems(systems: System[]): string {
    return systems
      .slice(0, compact ? 1 : undefined)
      .map((system) => t(`systems.${system}`))
      .join(', ');
  }

  const signals: Signal[] = [
    {
      icon: 'trending-up',
      color: 'success',
      label: t('roster.strengths'),
      value: joinSystems(student.strengths),
      emptyText: t('roster.notEnoughData'),
    },
    {
      icon: 'trending-down',
      color: 'danger',
      label: t('roster.struggles'),
      value: joinSystems(student.struggles),
      emptyText: t('roster.notEnoughData'),
    },
    {
      icon: 'locate',
      color: 'accent',
      label: t('focus.thisWeek'),
      value: student.focus && getFocusLabel(t, student.focus),
      emptyText: t('focus.none'),
    },
  ];
  return (
    <Column gap={compact ? 'xs' : 'md'}>
      {signals.map(({ icon, color, label, value, emptyText }) => (
        <Row key={icon} gap={compact ? 'sm' : 'md'}>
          <Icon name={icon} size={compact ? 15 : 22} color={color} />
          <Column flex>
            {!compact && (
              <Text variant="label" color="muted">
                {label}
              </Text>
            )}
            <Text
              variant={compact ? 'secondary' : 'body'}
              color={value ? 'text' : 'muted'}
              numberOfLines={compact ? 2 : undefined}
              aria-label={compact ? `${label}, ${value || emptyText}` : undefined}
            >
              {value || emptyText}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
