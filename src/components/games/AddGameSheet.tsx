import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice } from '@/components/ui';

import { GamePickerSheet, type GamePickerSheetProps } from './GamePickerSheet';

interface AddGameSheetProps extends Omit<
  GamePickerSheetProps,
  'title' | 'role' | 'selectedIds' | 'onToggle' | 'footer'
> {
  isBusy: boolean;
  error: unknown;
  onAdd: (gameId: string) => void;
}

/** Chooses one game for a class or for a slot of a plan. */
export function AddGameSheet({
  isBusy,
  error,
  onAdd,
  ...pickerProps
}: AddGameSheetProps): ReactNode {
  const { t } = useTranslation();
  const [gameId, setGameId] = useState<string>();
  return (
    <GamePickerSheet
      {...pickerProps}
      title={t('planning.chooseGame')}
      role="radio"
      selectedIds={gameId ? [gameId] : []}
      onToggle={(game) => setGameId(game.id)}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('classGames.add')}
            disabled={!gameId}
            isBusy={isBusy}
            onPress={() => gameId && onAdd(gameId)}
          />
        </>
      }
    />
  );
}
