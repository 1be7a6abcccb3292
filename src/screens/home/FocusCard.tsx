import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FocusResponse } from '@/api/generated';
import { Card, Chevron, Column, IconTile, Row, Text } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { getFocusLabel } from '@/i18n/focusLabel';
import { getWeekStart } from '@/lib/dates';
import { useFocusAssignments } from '@/queries/focus';

/** This week's focus and the next one. Renders nothing if neither is set. */
export function FocusCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const weekStart = getWeekStart(useToday());
  const assignments = useFocusAssignments().data ?? [];
  const [focus, nextFocus] = assignments
    .filter((assignment) => assignment.weekStart >= weekStart)
    .reverse();
  if (!focus) {
    return null;
  }

  function formatStart(assignment: FocusResponse): string {
    return formatter.formatDate(assignment.weekStart, 'monthDay');
  }

  return (
    <Card onPress={() => navigation.navigate('Focus', { focus })}>
      <Row gap="md">
        <IconTile name="locate" />
        <Column flex>
          <Text variant="label" color="muted">
            {focus.weekStart === weekStart
              ? t('focus.thisWeek')
              : t('focus.startingOn', { date: formatStart(focus) })}
          </Text>
          <Text variant="section">{getFocusLabel(t, focus)}</Text>
          {nextFocus && (
            <Text variant="secondary" color="muted">
              {t('focus.next', { date: formatStart(nextFocus), area: getFocusLabel(t, nextFocus) })}
            </Text>
          )}
        </Column>
        <Chevron />
      </Row>
    </Card>
  );
}
