import type { ReactNode } from 'react';

import type { ColorName } from '@/theme';

import { Column, Row } from './Layout';
import { Text } from './Text';

interface Stat {
  value: string | number;
  label: string;
  color?: ColorName;
}

/** Figures in equal columns, each above its label. */
export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <Row align="flex-start" gap="xs">
      {stats.map(({ value, label, color }) => (
        <Column key={label} flex accessible>
          <Text
            variant="heading"
            color={color}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </Text>
          <Text
            variant="secondary"
            color="muted"
            align="center"
            // A single word shrinks instead of breaking.
            numberOfLines={label.includes(' ') ? 2 : 1}
            adjustsFontSizeToFit
          >
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
