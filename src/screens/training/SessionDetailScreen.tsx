import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GameRow } from '@/components/games/GameRow';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { SyncBadge } from '@/components/SyncBadge';
import { SystemTags } from '@/components/SystemTags';
import { useLogTitle } from '@/components/TrainingLogCard';
import {
  Badge,
  Card,
  CardSkeleton,
  Column,
  Divider,
  Field,
  getDisplayableData,
  IconButton,
  ListCard,
  ListRow,
  QueryView,
  Row,
  ScrollContent,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { calculateLogXp } from '@/lib/trainingRules';
import type { ScreenProps } from '@/navigation/types';
import type { TrainingLog } from '@/outbox/logPreview';
import { useTrainingLog } from '@/queries/trainingLogs';
import { rollResultColors } from '@/theme';

import { DeleteSessionButton } from './DeleteSessionButton';
import { RejectionNotice } from './RejectionNotice';
import { SessionFeedback } from './SessionFeedback';
import { SessionStats } from './SessionStats';

function SummaryCard({ log }: { log: TrainingLog }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const title = useLogTitle(log);
  return (
    <Card highlighted>
      <Row wrap>
        <Badge label={t(`training.attires.${log.attire}`)} />
        <Badge color="xp" label={t('progress.xpGain', { xp: calculateLogXp(log.rolls.length) })} />
        <SyncBadge syncStatus={log.syncStatus} />
      </Row>
      <Column>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="muted">{formatter.formatDate(log.date, 'weekdayMonthDayLong')}</Text>
      </Column>
      <Divider />
      <SessionStats log={log} />
    </Card>
  );
}

function RollList({ rolls }: Pick<TrainingLog, 'rolls'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('training.rolls')} />
      <ListCard>
        {rolls.map(({ partner, result, notes }, index) => (
          <ListRow
            key={index}
            title={partner.trim() || t('training.unnamedRoll', { number: index + 1 })}
            subtitle={notes}
            trailing={
              <Badge color={rollResultColors[result]} label={t(`training.results.${result}`)} />
            }
          />
        ))}
      </ListCard>
    </>
  );
}

function GameList({ games }: Pick<TrainingLog, 'games'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('games.played')} />
      <ListCard>
        {games.map((game) => (
          <GameRow key={game.id} game={game} />
        ))}
      </ListCard>
    </>
  );
}

function NotesCard({ log: { wentWell, struggledWith, notes } }: { log: TrainingLog }): ReactNode {
  const { t } = useTranslation();
  const isEmpty = wentWell.length === 0 && struggledWith.length === 0 && notes === '';
  return (
    !isEmpty && (
      <Card gap="lg">
        {wentWell.length > 0 && (
          <Field label={t('training.wentWell')}>
            <SystemTags wentWell={wentWell} />
          </Field>
        )}
        {struggledWith.length > 0 && (
          <Field label={t('training.struggledWith')}>
            <SystemTags struggledWith={struggledWith} />
          </Field>
        )}
        {notes !== '' && (
          <Field label={t('training.notes')}>
            <Text selectable>{notes}</Text>
          </Field>
        )}
      </Card>
    )
  );
}

export function SessionDetailScreen({
  navigation,
  route,
}: ScreenProps<'SessionDetail'>): ReactNode {
  const { t } = useTranslation();
  const logQuery = useTrainingLog(route.params.logId);
  const loadedLog = getDisplayableData(logQuery);
  const editButton = loadedLog && !route.params.isReadOnly && (
    <IconButton
      icon="create-outline"
      label={t('training.editSession')}
      onPress={() => navigation.navigate('EditSession', { log: loadedLog })}
    />
  );
  return (
    <Screen header={<StackHeader title={t('training.session')} action={editButton} />}>
      <ScrollContent>
        <QueryView query={logQuery} skeleton={<CardSkeleton heights={[190, 180]} />}>
          {(log) => (
            <>
              <RejectionNotice log={log} />
              <SummaryCard log={log} />
              <NotesCard log={log} />
              {log.rolls.length > 0 && <RollList rolls={log.rolls} />}
              {log.games.length > 0 && <GameList games={log.games} />}
              {!route.params.isReadOnly && (
                <>
                  <SectionHeader title={t('feedback.title')} />
                  <SessionFeedback log={log} />
                  <DeleteSessionButton log={log} />
                </>
              )}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
