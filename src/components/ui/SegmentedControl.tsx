import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/theme';

import { GradientFill } from './GradientFill';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View style={styles.segment}>
              {isSelected && <GradientFill name="primary" radius={radii.pill} />}
              <Text
                variant={options.length > 2 ? 'secondaryStrong' : 'bodyStrong'}
                color={isSelected ? 'onPrimary' : 'muted'}
                align="center"
              >
                {getOptionLabel(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
    boxShadow: shadows.field,
  },
  target: { flex: 1, minHeight: sizes.touchTarget + spacing.xxs, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center' },
});
