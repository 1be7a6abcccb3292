import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildResponse } from '@/api/generated';
import { Column, ProgressBar, Row, Text } from '@/components/ui';

/** Renders nothing without `percent`: the coach has not set it, or hides it from parents. */
export function BeltProgress({
  percent,
}: {
  percent: ChildResponse['beltProgressPct'];
}): ReactNode {
  const { t } = useTranslation();
  return (
    typeof percent === 'number' && (
      <Column gap="sm">
        <Row justify="space-between">
          <Text variant="secondary" color="muted">
            {t('children.progress')}
          </Text>
          <Text variant="bodyStrong">{t('children.percent', { percent })}</Text>
        </Row>
        <ProgressBar label={t('children.progress')} fraction={percent / 100} />
      </Column>
    )
  );
}
