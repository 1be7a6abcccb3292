import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PathRing } from '@/components/PathRing';
import { Card, Chevron, Column, Row, Text } from '@/components/ui';
import { sortByRecentProgress } from '@/lib/paths';
import { usePaths } from '@/queries/paths';

/** The next step to study. Renders nothing if no path has one. */
export function ContinuePathCard(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const path = sortByRecentProgress(usePaths().data ?? []).find(({ nextStep }) => nextStep);
  if (!path?.nextStep) {
    return null;
  }
  const { id, title, completedStepCount, stepCount, nextStep } = path;
  return (
    <Card onPress={() => navigate('Path', { pathId: id })}>
      <Row gap="md">
        <PathRing size="small" completedStepCount={completedStepCount} stepCount={stepCount} />
        <Column flex>
          <Text variant="label" color="muted" numberOfLines={1}>
            {completedStepCount > 0 ? t('paths.continue', { title }) : t('paths.start', { title })}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {nextStep.title}
          </Text>
        </Column>
        <Chevron />
      </Row>
    </Card>
  );
}
