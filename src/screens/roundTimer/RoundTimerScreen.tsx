import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GameResponse } from '@/api/generated';
import { GameRules } from '@/components/games/GameRules';
import { WinConditionList } from '@/components/games/WinConditionList';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Badge,
  Button,
  type ButtonProps,
  Column,
  EmptyState,
  IconButton,
  Row,
  ScrollContent,
  Text,
} from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useClassGames } from '@/queries/classGames';
import { gamePhaseColors } from '@/theme';

import { Countdown } from './Countdown';
import { TimerSettingsSheet } from './TimerSettingsSheet';
import { useIntervalSignal } from './useIntervalSignal';
import { type RoundTimer, useRoundTimer } from './useRoundTimer';

function TimerControls({ timer, gameCount }: { timer: RoundTimer; gameCount: number }): ReactNode {
  const { status, gameIndex, resume, pause, selectGame } = timer;
  const { t } = useTranslation();
  const buttonByStatus: Record<RoundTimer['status'], ButtonProps> = {
    ready: { icon: 'play', label: t('roundTimer.start'), onPress: resume },
    running: { icon: 'pause', variant: 'secondary', label: t('roundTimer.pause'), onPress: pause },
    paused: { icon: 'play', label: t('roundTimer.resume'), onPress: resume },
    finished: { icon: 'refresh', label: t('roundTimer.restart'), onPress: () => selectGame(0) },
  };
  return (
    <Row>
      {status === 'ready' ? (
        <IconButton
          icon="play-skip-back"
          label={t('roundTimer.previous')}
          disabled={gameIndex === 0}
          onPress={() => selectGame(gameIndex - 1)}
        />
      ) : (
        <IconButton
          icon="play-skip-back"
          label={t('roundTimer.restartGame')}
          onPress={() => selectGame(gameIndex)}
        />
      )}
      <Column flex>
        <Button {...buttonByStatus[status]} />
      </Column>
      <IconButton
        icon="play-skip-forward"
        label={t('roundTimer.next')}
        disabled={gameIndex === gameCount - 1}
        onPress={() => selectGame(gameIndex + 1)}
      />
    </Row>
  );
}

function ClassTimer({ classId, games }: { classId: string; games: GameResponse[] }): ReactNode {
  const { t } = useTranslation();
  const timer = useRoundTimer(classId, games);
  const [isEditingSettings, setIsEditingSettings] = useState(false);
  const game = games[timer.gameIndex];
  useIntervalSignal(timer);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const settingsButton = (
    <IconButton
      icon="options-outline"
      label={t('roundTimer.settings')}
      onPress={() => setIsEditingSettings(true)}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t('roundTimer.title')} action={game && settingsButton} />}
      footer={game && <TimerControls timer={timer} gameCount={games.length} />}
    >
      <ScrollContent>
        {game ? (
          <>
            <Column gap="md" align="center">
              <Row wrap justify="center">
                {timer.interval?.kind === 'rest' && <Badge label={t('roundTimer.upNext')} />}
                <Badge
                  color="muted"
                  label={t('roundTimer.gameProgress', {
                    number: timer.gameIndex + 1,
                    total: games.length,
                  })}
                />
                <Badge color={gamePhaseColors[game.phase]} label={t(`phases.${game.phase}`)} />
              </Row>
              <Text role="heading" variant="title" align="center">
                {game.title}
              </Text>
              <Countdown timer={timer} />
            </Column>
            <WinConditionList variant="heading" winConditions={game.winConditions} />
            <GameRules game={game} />
          </>
        ) : (
          <EmptyState
            icon="timer"
            title={t('classGames.emptyTitle')}
            message={t('roundTimer.emptyMessage')}
          />
        )}
      </ScrollContent>
      {isEditingSettings && (
        <TimerSettingsSheet
          settings={timer.settings}
          onChange={timer.changeSettings}
          onClose={() => setIsEditingSettings(false)}
        />
      )}
    </Screen>
  );
}

export function RoundTimerScreen({ route }: ScreenProps<'RoundTimer'>): ReactNode {
  const { classId } = route.params;
  const { t } = useTranslation();
  const gamesQuery = useClassGames(classId);
  return (
    <QueryScreen query={gamesQuery} fallbackHeader={<StackHeader title={t('roundTimer.title')} />}>
      {(games) => <ClassTimer classId={classId} games={games} />}
    </QueryScreen>
  );
}
