import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GameDetailResponse } from '@/api/generated';
import { formatRoundLength } from '@/components/games/gameLabels';
import { GameRules } from '@/components/games/GameRules';
import { WinConditionList } from '@/components/games/WinConditionList';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Badge, Button, Cover, Field, Notice, Row, ScrollContent } from '@/components/ui';
import { deriveHue } from '@/lib/hue';
import type { ScreenProps } from '@/navigation/types';
import { useGame } from '@/queries/games';
import { useMe } from '@/queries/me';
import { gamePhaseColors } from '@/theme';

import { AddToClassSheet } from './AddToClassSheet';
import { GameMenu, RestoreGameButton } from './GameMenu';

function GameCover({ game }: { game: GameDetailResponse }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Cover
        hue={deriveHue(game.system)}
        label={
          game.ownerName ? t('games.byCoach', { name: game.ownerName }) : t('games.byFormerPartner')
        }
        title={game.title}
      />
      <Row wrap>
        <Badge color={gamePhaseColors[game.phase]} label={t(`phases.${game.phase}`)} />
        <Badge label={t(`systems.${game.system}`)} />
        {game.roundLengthSec !== null && (
          <Badge
            color="muted"
            icon="timer-outline"
            label={t('games.roundsOf', { length: formatRoundLength(t, game.roundLengthSec) })}
          />
        )}
      </Row>
    </>
  );
}

function GameDetail({ game }: { game: GameDetailResponse }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useMe().id === game.ownerCoachId;
  const [isAddingToClass, setIsAddingToClass] = useState(false);
  const footer = game.isPlannable ? (
    <Button
      icon="add"
      label={t('classGames.addToClass')}
      onPress={() => setIsAddingToClass(true)}
    />
  ) : (
    isOwner && <RestoreGameButton gameId={game.id} />
  );
  return (
    <Screen
      header={<StackHeader title={t('games.game')} action={isOwner && <GameMenu game={game} />} />}
      footer={footer}
    >
      <ScrollContent>
        {game.isArchived && <Notice icon="archive" message={t('games.archivedNotice')} />}
        <GameCover game={game} />
        <WinConditionList winConditions={game.winConditions} />
        <GameRules game={game} />
        {game.tags.length > 0 && (
          <Field label={t('games.tags')}>
            <Row wrap>
              {game.tags.map((tag) => (
                <Badge key={tag} color="muted" icon="pricetag-outline" label={tag} />
              ))}
            </Row>
          </Field>
        )}
      </ScrollContent>
      {isAddingToClass && (
        <AddToClassSheet gameId={game.id} onClose={() => setIsAddingToClass(false)} />
      )}
    </Screen>
  );
}

export function GameDetailScreen({ route }: ScreenProps<'GameDetail'>): ReactNode {
  const { t } = useTranslation();
  const gameQuery = useGame(route.params.gameId);
  return (
    <QueryScreen query={gameQuery} fallbackHeader={<StackHeader title={t('games.game')} />}>
      {(game) => <GameDetail game={game} />}
    </QueryScreen>
  );
}
