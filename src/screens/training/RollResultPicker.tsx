import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RollResult } from '@/api/generated';
import { Row, Text, Touchable } from '@/components/ui';
import { colors, radii, rollResultColors, sizes, spacing } from '@/theme';

interface RollResultPickerProps {
  label: string;
  value: RollResult;
  onChange: (result: RollResult) => void;
}

export function RollResultPicker({ label, value, onChange }: RollResultPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" style={styles.group}>
      {Object.values(RollResult).map((result) => {
        const isSelected = result === value;
        return (
          <Touchable
            key={result}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(result)}
            style={styles.target}
          >
            <View
              style={[
                styles.option,
                isSelected && { backgroundColor: colors[rollResultColors[result]] },
              ]}
            >
              <Text
                variant="secondaryStrong"
                color={isSelected ? 'onPrimary' : 'muted'}
                maxFontSizeMultiplier={1.2}
              >
                {t(`training.results.${result}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1 },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  option: {
    minWidth: sizes.touchTarget + spacing.xxs,
    minHeight: sizes.pill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
});
