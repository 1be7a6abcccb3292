import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LeaderboardEntryResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Column, GradientFill, Icon, MatArtwork, Row, Text } from '@/components/ui';
import { radii, spacing } from '@/theme';

// From left to right: second, first and third.
const STEPS = [
  { entryIndex: 1, height: 66 },
  { entryIndex: 0, height: 92 },
  { entryIndex: 2, height: 48 },
];

export function Podium({ entries }: { entries: LeaderboardEntryResponse[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row align="flex-end" style={styles.podium}>
      <MatArtwork layout="tall" />
      {STEPS.map(({ entryIndex, height }) => {
        const entry = entries[entryIndex];
        const isFirst = entry?.rank === 1;
        return (
          <Column key={entryIndex} flex gap="xs" accessible>
            {entry && (
              <>
                <Column align="center" gap="xs">
                  {isFirst && <Icon name="trophy" size={24} color="xp" />}
                  <Avatar person={entry} size="large" />
                </Column>
                <Text
                  variant="secondaryStrong"
                  align="center"
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.15}
                >
                  {entry.displayName}
                </Text>
                <Text variant="caption" color="xp" align="center">
                  {t('progress.xpTotal', { xp: entry.xp })}
                </Text>
              </>
            )}
            <View style={[styles.step, { height }]}>
              <GradientFill name={isFirst ? 'primary' : 'action'} />
              <Text
                variant="title"
                color={isFirst ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={1.2}
              >
                {entry?.rank}
              </Text>
            </View>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  podium: {
    overflow: 'hidden',
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  step: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: radii.tile,
    borderTopRightRadius: radii.tile,
  },
});
