import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassResponse, GameSummary } from '@/api/generated';
import { AddGameSheet } from '@/components/games/AddGameSheet';
import { GameRow } from '@/components/games/GameRow';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Button,
  ConfirmSheet,
  Cover,
  EmptyState,
  ErrorNotice,
  getDisplayableData,
  IconButton,
  ListCard,
  QueryView,
  ScrollContent,
} from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { moveItem } from '@/lib/arrays';
import { deriveHue } from '@/lib/hue';
import type { ScreenProps } from '@/navigation/types';
import { useClass } from '@/queries/classes';
import {
  useAddGameToClasses,
  useRemoveClassGame,
  useReorderClassGames,
} from '@/queries/classGames';

interface RemoveGameSheetProps {
  classId: string;
  game: GameSummary;
  onClose: () => void;
}

function RemoveGameSheet({ classId, game, onClose }: RemoveGameSheetProps): ReactNode {
  const { t } = useTranslation();
  const removeGame = useRemoveClassGame();
  return (
    <ConfirmSheet
      title={t('classGames.removeTitle', { title: game.title })}
      message={t('classGames.removeMessage')}
      confirmLabel={t('classGames.remove')}
      isBusy={removeGame.isPending}
      error={removeGame.error}
      onConfirm={() =>
        removeGame.mutate({ path: { id: classId, gameId: game.id } }, { onSuccess: onClose })
      }
      onClose={onClose}
    />
  );
}

function EditableGameList({ classSession }: { classSession: ClassResponse }): ReactNode {
  const { id, games } = classSession;
  const { t } = useTranslation();
  const reorderGames = useReorderClassGames();
  const [gameToRemove, setGameToRemove] = useState<GameSummary | null>(null);

  function moveGame(game: GameSummary, targetIndex: number): void {
    const gameIds = moveItem(games, game, targetIndex).map((item) => item.id);
    reorderGames.mutate({ path: { id }, body: { gameIds } });
  }

  function renderActions(game: GameSummary, index: number): ReactNode {
    const { title } = game;
    return (
      <>
        <IconButton
          icon="arrow-up"
          size={20}
          label={t('classGames.moveUp', { title })}
          disabled={reorderGames.isPending || index === 0}
          onPress={() => moveGame(game, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          size={20}
          label={t('classGames.moveDown', { title })}
          disabled={reorderGames.isPending || index === games.length - 1}
          onPress={() => moveGame(game, index + 1)}
        />
        <IconButton
          icon="close"
          size={22}
          color="muted"
          label={t('classGames.removeGame', { title })}
          onPress={() => setGameToRemove(game)}
        />
      </>
    );
  }

  return (
    <>
      <ErrorNotice error={reorderGames.error} />
      {games.length > 0 ? (
        <ListCard>
          {games.map((game, index) => (
            <GameRow key={game.id} game={game} actions={renderActions(game, index)} />
          ))}
        </ListCard>
      ) : (
        <EmptyState
          icon="dice"
          title={t('classGames.emptyTitle')}
          message={t('classGames.emptyCoachMessage')}
        />
      )}
      {gameToRemove && (
        <RemoveGameSheet classId={id} game={gameToRemove} onClose={() => setGameToRemove(null)} />
      )}
    </>
  );
}

function AddGameButton({ classSession }: { classSession: ClassResponse }): ReactNode {
  const { t } = useTranslation();
  const addGame = useAddGameToClasses();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheet(): void {
    setIsSheetOpen(false);
    addGame.reset();
  }

  return (
    <>
      <Button icon="add" label={t('games.add')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <AddGameSheet
          subtitle={classSession.name}
          excludedIds={classSession.games.map((game) => game.id)}
          isBusy={addGame.isPending}
          error={addGame.error}
          onAdd={(id) =>
            addGame.mutate(
              { path: { id }, body: { classIds: [classSession.id] } },
              { onSuccess: closeSheet },
            )
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function ClassGamesScreen({ route }: ScreenProps<'ClassGames'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const classQuery = useClass(route.params.classId);
  const loadedClass = getDisplayableData(classQuery);
  return (
    <Screen
      header={<StackHeader title={t('classGames.title')} />}
      footer={loadedClass && <AddGameButton classSession={loadedClass} />}
    >
      <ScrollContent>
        <QueryView query={classQuery}>
          {(classSession) => (
            <>
              <Cover
                hue={deriveHue(classSession.type)}
                label={formatter.formatDateTime(classSession.date, classSession.startTime)}
                title={classSession.name}
              />
              <EditableGameList classSession={classSession} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
