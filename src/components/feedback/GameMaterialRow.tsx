import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GameSummary } from '@/api/generated';
import { describeGame } from '@/components/games/gameLabels';
import { Icon, RowContent, Touchable } from '@/components/ui';
import { colors, radii } from '@/theme';

/** A game, laid out like the small video rows beside it. */
export function GameMaterialRow({ game }: { game: GameSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}>
      <RowContent
        leading={
          <View style={styles.tile}>
            <Icon name="dice-outline" size={24} />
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
    width: 88,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
});
