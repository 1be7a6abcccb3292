import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { calculateLogXp } from '@/lib/trainingRules';
import type { TrainingLog } from '@/outbox/logPreview';

import { SyncBadge } from './SyncBadge';
import { SystemTags } from './SystemTags';
import { Badge, Card, Column, Row, Text } from './ui';

export function useLogTitle(log: TrainingLog): string {
  const { t } = useTranslation();
  return log.className ?? t(`training.titleByAttire.${log.attire}`);
}

interface TrainingLogCardProps {
  log: TrainingLog;
  /** For a coach who views a student's log. */
  isReadOnly?: boolean;
}

export function TrainingLogCard({ log, isReadOnly }: TrainingLogCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const title = useLogTitle(log);
  const facts = [
    formatter.formatRelativeDate(log.date, today),
    formatter.formatDuration(log.durationMin),
    t('training.rollCount', { count: log.rolls.length }),
  ];
  return (
    <Card
      gap="sm"
      onPress={() => navigation.navigate('SessionDetail', { logId: log.id, isReadOnly })}
    >
      <Column gap="xxs">
        <Row>
          <Text flex variant="bodyStrong">
            {title}
          </Text>
          <SyncBadge syncStatus={log.syncStatus} />
          {!log.rejection && (
            <Badge
              color="xp"
              label={t('progress.xpGain', { xp: calculateLogXp(log.rolls.length) })}
            />
          )}
        </Row>
        <Text variant="secondary" color="muted">
          {facts.join(' · ')}
        </Text>
      </Column>
      {log.notes ? (
        <Text variant="secondary" numberOfLines={1}>
          {log.notes}
        </Text>
      ) : null}
      <SystemTags wentWell={log.wentWell} struggledWith={log.struggledWith} />
    </Card>
  );
}
