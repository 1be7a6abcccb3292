import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Row, Text } from '@/components/ui';
import { getTint, radii, spacing, type TextVariant } from '@/theme';

interface WinConditionListProps {
  winConditions: string[];
  variant?: TextVariant;
}

export function WinConditionList({
  winConditions,
  variant = 'bodyStrong',
}: WinConditionListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card highlighted>
      <Text role="heading" variant="label" color="muted">
        {t('games.winConditions')}
      </Text>
      {winConditions.map((winCondition, index) => (
        <Row key={index} gap="md" accessible>
          <View style={styles.number}>
            <Text variant="bodyStrong" color="accent" align="center" maxFontSizeMultiplier={1.1}>
              {index + 1}
            </Text>
          </View>
          <Text flex variant={variant}>
            {winCondition}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 28,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: getTint('accent'),
  },
});
