import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GameResponse } from '@/api/generated';
import { Card, Field, Text } from '@/components/ui';

/** The start position and the description. Renders nothing if the game has neither. */
export function GameRules({ game }: { game: GameResponse }): ReactNode {
  const { t } = useTranslation();
  const fieldNames = (['startPosition', 'description'] as const).filter((name) => game[name]);
  return (
    fieldNames.length > 0 && (
      <Card gap="lg">
        {fieldNames.map((name) => (
          <Field key={name} label={t(`games.${name}`)}>
            <Text selectable>{game[name]}</Text>
          </Field>
        ))}
      </Card>
    )
  );
}
