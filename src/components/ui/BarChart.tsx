import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

import { GradientFill } from './GradientFill';
import { Column, Row } from './Layout';
import { Text } from './Text';

const CHART_HEIGHT = 96;
const TOTAL_GAP_WIDTH = 80;

interface BarChartProps {
  /** Oldest first. The last bar is highlighted. */
  bars: { value: number; accessibilityLabel: string }[];
  startLabel: string;
  endLabel: string;
}

export function BarChart({ bars, startLabel, endLabel }: BarChartProps): ReactNode {
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <Column gap="md">
      <Row align="flex-end" style={{ height: CHART_HEIGHT, gap: TOTAL_GAP_WIDTH / bars.length }}>
        {bars.map(({ value, accessibilityLabel }, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={accessibilityLabel}
            style={[styles.bar, { height: (value / maxValue) * CHART_HEIGHT }]}
          >
            {value > 0 && (
              <GradientFill
                name={index === bars.length - 1 ? 'chartBarActive' : 'chartBar'}
                radius={radii.bar}
              />
            )}
          </View>
        ))}
      </Row>
      <Row justify="space-between">
        <Text variant="secondary" color="muted">
          {startLabel}
        </Text>
        <Text variant="secondary" color="muted" align="right">
          {endLabel}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, minHeight: 4, borderRadius: radii.bar, backgroundColor: colors.track },
});
