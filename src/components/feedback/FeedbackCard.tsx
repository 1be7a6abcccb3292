import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedbackResponse, Recommendation } from '@/api/generated';
import { Card, Column, Icon, Row, Text } from '@/components/ui';

import { Advice } from './Advice';
import { MaterialRow } from './MaterialRow';

const REASON_ICONS = {
  struggle: { name: 'trending-down', color: 'danger' },
  focus: { name: 'locate', color: 'accent' },
  strength: { name: 'trending-up', color: 'success' },
} as const;

function RecommendationGroup({ reason, system, materials }: Recommendation): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row>
        <Icon {...REASON_ICONS[reason]} size={16} />
        <Text flex variant="label" color="muted">
          {t(`feedback.reasons.${reason}`, { system: t(`systems.${system}`) })}
        </Text>
      </Row>
      {materials.map((material) => (
        <MaterialRow key={material.id} material={material} />
      ))}
      {materials.length === 0 && <Text variant="secondary">{t('feedback.noMaterial')}</Text>}
    </Column>
  );
}

export function FeedbackCard({ feedback }: { feedback: FeedbackResponse }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="lg">
      {feedback.recommendations.map((recommendation) => (
        <RecommendationGroup key={recommendation.system} {...recommendation} />
      ))}
      {feedback.recommendations.length === 0 && <Text color="muted">{t('feedback.noTags')}</Text>}
      <Advice feedback={feedback} />
    </Card>
  );
}
