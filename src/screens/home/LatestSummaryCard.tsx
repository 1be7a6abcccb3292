import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SummaryResponse } from '@/api/generated';
import { SummaryFigures, useSummaryTitle } from '@/components/SummaryFigures';
import { Card, Chevron, Row, Text } from '@/components/ui';
import { useSummaries } from '@/queries/summaries';

function SummaryCard({ summary }: { summary: SummaryResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useSummaryTitle(summary);
  return (
    <Card
      highlighted
      gap="sm"
      onPress={() => navigation.navigate('SummaryDetail', { summaryId: summary.id })}
    >
      <Row>
        <Text flex variant="label" color="muted">{`${t('summaries.summary')} · ${title}`}</Text>
        <Chevron />
      </Row>
      <SummaryFigures summary={summary} />
    </Card>
  );
}

export function LatestSummaryCard(): ReactNode {
  const summary = useSummaries('day').data?.[0];
  return summary && <SummaryCard summary={summary} />;
}
