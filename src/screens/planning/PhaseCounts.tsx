import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GamePhase, type PlanSettings } from '@/api/generated';
import { Column, getDisplayableData, Row, Text } from '@/components/ui';
import { usePhaseCounts } from '@/queries/weekPlans';
import { gamePhaseColors } from '@/theme';

/** The number of games per phase that fit `settings`, or a dash while it is unknown. */
export function PhaseCounts({ settings }: { settings: PlanSettings }): ReactNode {
  const { t } = useTranslation();
  const countsQuery = usePhaseCounts(settings);
  const counts = getDisplayableData(countsQuery);
  return (
    <Row gap="xs" aria-busy={countsQuery.isLoading}>
      {Object.values(GamePhase).map((phase) => (
        <Column key={phase} accessible align="center" style={styles.count}>
          <Text variant="heading" color={gamePhaseColors[phase]}>
            {counts?.[phase] ?? '–'}
          </Text>
          <Text variant="secondary" color="muted" numberOfLines={1} adjustsFontSizeToFit>
            {t(`phases.${phase}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1, flexShrink: 1 } });
