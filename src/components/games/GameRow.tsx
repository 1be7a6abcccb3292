import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GameSummary } from '@/api/generated';
import { Chevron, Column, ListRow, Row } from '@/components/ui';
import { gamePhaseColors, spacing } from '@/theme';

import { describeGame } from './gameLabels';

interface GameRowProps {
  game: GameSummary;
  /** Replaces the phase and the round length. */
  subtitle?: string;
  /** Icon buttons beside the pressable area, instead of the chevron. */
  actions?: ReactNode;
}

/** A row of a ListCard that opens Game Detail. */
export function GameRow({ game, subtitle, actions }: GameRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="none" style={!!actions && styles.rowWithActions}>
      <Column flex>
        <ListRow
          title={game.title}
          subtitle={subtitle ?? describeGame(t, game)}
          subtitleColor={gamePhaseColors[game.phase]}
          trailing={!actions && <Chevron />}
          onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
        />
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({ rowWithActions: { marginRight: -spacing.md } });
