import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssistantExchangeResponse } from '@/api/generated';
import { AssistantMark } from '@/components/feedback/AssistantMark';
import { MaterialRow } from '@/components/feedback/MaterialRow';
import { ModelText } from '@/components/feedback/ModelText';
import { ReportButton } from '@/components/ReportSheet';
import { Card, Divider, Row, Text } from '@/components/ui';

export function AnswerCard({ exchange }: { exchange: AssistantExchangeResponse }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <AssistantMark />
        <Text flex variant="secondary" color="muted">
          {t('assistant.source', { count: exchange.sessionCount })}
        </Text>
        <ReportButton kind="assistant_answer" subjectId={exchange.id} />
      </Row>
      <ModelText text={exchange.answer} />
      {exchange.materials.length > 0 && <Divider />}
      {exchange.materials.map((material) => (
        <MaterialRow key={material.id} material={material} />
      ))}
    </Card>
  );
}
