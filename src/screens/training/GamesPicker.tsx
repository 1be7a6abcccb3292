import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GameSummary } from '@/api/generated';
import { TrainingLogRequestSchema } from '@/api/generated/schemas.gen';
import { GamePickerSheet } from '@/components/games/GamePickerSheet';
import { Button, Chip, ChipGroup, Field } from '@/components/ui';
import { showToast } from '@/stores/toast';

const MAX_GAME_COUNT = TrainingLogRequestSchema.properties.gameIds.maxItems;

function mergeGames(...lists: GameSummary[][]): GameSummary[] {
  return [...new Map(lists.flat().map((game) => [game.id, game])).values()];
}

interface GamesPickerProps {
  value: GameSummary[];
  onChange: (games: GameSummary[]) => void;
}

export function GamesPicker({ value, onChange }: GamesPickerProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A deselected game keeps its chip and its position, so that it can be selected again.
  const [retainedGames, setRetainedGames] = useState<GameSummary[]>([]);
  const chipGames = mergeGames(retainedGames, value);
  const selectedIds = value.map((game) => game.id);
  const label = t('games.played');
  const sheetButtonLabel = chipGames.length > 0 ? t('common.more') : t('classGames.addGames');

  function toggleGame(game: GameSummary): void {
    setRetainedGames(chipGames);
    if (selectedIds.includes(game.id)) {
      onChange(value.filter(({ id }) => id !== game.id));
    } else if (value.length < MAX_GAME_COUNT) {
      onChange([...value, game]);
    } else {
      showToast(t('games.playedLimit', { maxCount: MAX_GAME_COUNT }), 'danger');
    }
  }

  return (
    <Field label={label}>
      <ChipGroup>
        {chipGames.map((game) => (
          <Chip
            key={game.id}
            role="checkbox"
            icon={selectedIds.includes(game.id) ? 'checkmark' : 'add'}
            label={game.title}
            isSelected={selectedIds.includes(game.id)}
            onPress={() => toggleGame(game)}
          />
        ))}
        <Chip
          label={sheetButtonLabel}
          accessibilityLabel={`${label}, ${sheetButtonLabel}`}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      {isSheetOpen && (
        <GamePickerSheet
          title={label}
          role="checkbox"
          selectedIds={selectedIds}
          onToggle={toggleGame}
          footer={<Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
