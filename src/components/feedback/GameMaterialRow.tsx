import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GameSummary } from '@/api/generated';
import { describeGame, PHASE_ICONS } from '@/components/games/gameLabels';
import { SMALL_WIDTH, VIDEO_ASPECT_RATIO } from '@/components/media/VideoThumbnail';
import { Icon, RowContent, Touchable } from '@/components/ui';
import { gamePhaseColors, getTint, radii } from '@/theme';

/** A game, laid out like the small video rows beside it. */
export function GameMaterialRow({ game }: { game: GameSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const color = gamePhaseColors[game.phase];
  return (
    <Touchable onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}>
      <RowContent
        leading={
          <View style={[styles.tile, { backgroundColor: getTint(color) }]}>
            <Icon name={PHASE_ICONS[game.phase]} size={24} color={color} />
          </View>
        }
        title={game.title}
        subtitle={describeGame(t, game)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SMALL_WIDTH,
    aspectRatio: VIDEO_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
