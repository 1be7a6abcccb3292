import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportResolution, ReportResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { AssistantMark } from '@/components/feedback/AssistantMark';
import { ModelText } from '@/components/feedback/ModelText';
import { InlineClip } from '@/components/player/InlineVideo';
import {
  Badge,
  Button,
  ButtonRow,
  Card,
  Column,
  Divider,
  Row,
  RowContent,
  Text,
} from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { fetchReportStream } from '@/queries/reports';

function ReportedContent({ report }: { report: ReportResponse }): ReactNode {
  const { id, kind, author, text, media } = report;
  const { t } = useTranslation();
  const kindLabel = t(`reportQueue.kinds.${kind}`);
  if (!author) {
    return (
      <>
        <RowContent leading={<AssistantMark />} title={kindLabel} />
        <ModelText text={text} />
      </>
    );
  }
  return (
    <>
      <RowContent
        leading={<Avatar person={author} />}
        title={author.displayName}
        subtitle={kindLabel}
      />
      {text ? <Text>{text}</Text> : null}
      {media && (
        <InlineClip media={media} title={kindLabel} loadStream={() => fetchReportStream(id)} />
      )}
    </>
  );
}

interface ReportCardProps {
  report: ReportResponse;
  onResolve: (resolution: ReportResolution) => void;
}

export function ReportCard({ report, onResolve }: ReportCardProps): ReactNode {
  const { reason, reporter, note, createdAt } = report;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  return (
    <Card>
      <Row wrap justify="space-between">
        <Badge icon="flag" color="danger" label={t(`report.reasons.${reason}`)} />
        <Text variant="secondary" color="muted">
          {formatter.formatTimeAgo(createdAt, now)}
        </Text>
      </Row>
      <ReportedContent report={report} />
      <Divider />
      <Column gap="xs">
        <Text variant="secondaryStrong" color="muted">
          {reporter
            ? t('reportQueue.reportedBy', { name: reporter.displayName })
            : t('reportQueue.reportedAnonymously')}
        </Text>
        {note ? <Text variant="secondary">{note}</Text> : null}
      </Column>
      <ButtonRow>
        <Button
          size="small"
          variant="secondary"
          label={t('reportQueue.dismiss.action')}
          onPress={() => onResolve('dismiss')}
        />
        <Button
          size="small"
          variant="danger"
          label={t('reportQueue.remove.action')}
          onPress={() => onResolve('remove')}
        />
      </ButtonRow>
    </Card>
  );
}
