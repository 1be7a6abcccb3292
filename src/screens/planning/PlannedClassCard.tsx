import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassSummaryResponse, GameSummary, PlannedClassResponse } from '@/api/generated';
import { GameRow } from '@/components/games/GameRow';
import {
  Badge,
  Button,
  Card,
  Column,
  IconButton,
  ListCard,
  ListRow,
  Notice,
  Row,
  Text,
} from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import type { Formatter } from '@/i18n/Formatter';
import { createRange } from '@/lib/arrays';

export function formatClassTitle(
  formatter: Formatter,
  { date, startTime, name }: ClassSummaryResponse,
): string {
  return `${formatter.formatDate(date, 'weekdayShort')} ${formatter.formatTime(startTime)} · ${name}`;
}

function includesGame(games: GameSummary[], { id }: GameSummary): boolean {
  return games.some((game) => game.id === id);
}

interface PlannedClassCardProps {
  plannedClass: PlannedClassResponse;
  gamesPerClass: number;
  /** Slots can be edited only in a draft. */
  isDraft: boolean;
  onChoose: () => void;
  onRemove: (gameId: string) => void;
  onReplace: (gameId: string) => void;
  onRestore: (gameId: string) => void;
}

function DraftSlots({
  plannedClass,
  gamesPerClass,
  onChoose,
  onRemove,
  onReplace,
  onRestore,
}: PlannedClassCardProps): ReactNode {
  const { classSession, currentGames, plannedGames, unmatchedCount } = plannedClass;
  const { t } = useTranslation();
  const className = formatClassTitle(useFormatter(), classSession);
  const openSlotCount = Math.max(gamesPerClass - plannedGames.length, 0);
  const removedGames = currentGames.filter((game) => !includesGame(plannedGames, game));
  const canRestore = plannedGames.length < Math.max(gamesPerClass, currentGames.length);

  function renderGame(game: GameSummary): ReactNode {
    const { id, title } = game;
    const phaseName = t(`phases.${game.phase}`);
    return (
      <GameRow
        key={id}
        game={game}
        subtitle={
          includesGame(currentGames, game)
            ? `${phaseName} · ${t('planning.alreadyOnClass')}`
            : phaseName
        }
        actions={
          <>
            <IconButton
              icon="swap-horizontal"
              size={22}
              label={t('planning.replaceGame', { title })}
              onPress={() => onReplace(id)}
            />
            <IconButton
              icon="close"
              size={22}
              color="muted"
              label={t('classGames.removeGame', { title })}
              onPress={() => onRemove(id)}
            />
          </>
        }
      />
    );
  }

  function renderOpenSlot(index: number): ReactNode {
    const isUnmatched = index < unmatchedCount;
    return (
      <ListRow
        key={index}
        title={t(isUnmatched ? 'planning.noMatch' : 'planning.emptySlot')}
        subtitle={t(isUnmatched ? 'planning.noMatchHint' : 'planning.emptySlotHint')}
        subtitleColor={isUnmatched ? 'warning' : 'muted'}
        trailing={
          <Button
            size="small"
            variant="secondary"
            label={t('planning.choose')}
            accessibilityLabel={t('planning.chooseFor', { className })}
            onPress={onChoose}
          />
        }
      />
    );
  }

  return (
    <>
      <ListCard>
        {plannedGames.map(renderGame)}
        {createRange(openSlotCount).map(renderOpenSlot)}
      </ListCard>
      {removedGames.map(({ id, title }) => (
        <Notice
          key={id}
          tone="warning"
          icon="remove-circle"
          message={t('planning.removedGame', { title })}
          action={
            canRestore ? { label: t('planning.undo'), onPress: () => onRestore(id) } : undefined
          }
        />
      ))}
    </>
  );
}

function CurrentGames({ games }: { games: GameSummary[] }): ReactNode {
  const { t } = useTranslation();
  return games.length > 0 ? (
    <ListCard>
      {games.map((game) => (
        <GameRow key={game.id} game={game} />
      ))}
    </ListCard>
  ) : (
    <Card>
      <Text color="muted">{t('classGames.emptyTitle')}</Text>
    </Card>
  );
}

export function PlannedClassCard(props: PlannedClassCardProps): ReactNode {
  const { plannedClass, gamesPerClass, isDraft } = props;
  const { t } = useTranslation();
  const title = formatClassTitle(useFormatter(), plannedClass.classSession);
  const filledCount = plannedClass.plannedGames.length;
  return (
    <Column role="group" aria-label={title} gap="sm">
      <Row>
        <Text flex role="heading" variant="section">
          {title}
        </Text>
        {plannedClass.isOutdated ? (
          <Badge color="danger" icon="alert-circle" label={t('planning.classChanged')} />
        ) : (
          <Badge
            color={filledCount < gamesPerClass ? 'warning' : 'success'}
            label={
              filledCount > gamesPerClass
                ? t('games.count', { count: filledCount })
                : t('planning.filledCount', { filledCount, slotCount: gamesPerClass })
            }
          />
        )}
      </Row>
      {isDraft ? <DraftSlots {...props} /> : <CurrentGames games={plannedClass.currentGames} />}
    </Column>
  );
}
