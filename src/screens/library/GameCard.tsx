import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GameResponse } from '@/api/generated';
import { describeGame, PHASE_ICONS } from '@/components/games/gameLabels';
import { Card, Chevron, Column, IconTile, Row, Text } from '@/components/ui';
import { gamePhaseColors } from '@/theme';

export function GameCard({ game }: { game: GameResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const color = gamePhaseColors[game.phase];
  return (
    <Card onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}>
      <Row gap="md">
        <IconTile name={PHASE_ICONS[game.phase]} color={color} />
        <Column flex gap="xxs">
          <Text variant="bodyStrong" numberOfLines={2}>
            {game.title}
          </Text>
          <Text variant="secondary" color={color}>
            {`${describeGame(t, game)} · ${t(`systems.${game.system}`)}`}
          </Text>
          <Text variant="secondary" color="muted" numberOfLines={1}>
            {game.startPosition || game.winConditions[0]}
          </Text>
        </Column>
        <Chevron />
      </Row>
    </Card>
  );
}
