import type { ReactNode } from 'react';

import type { PlannedClassResponse } from '@/api/generated';
import { AddGameSheet } from '@/components/games/AddGameSheet';
import { useFormatter } from '@/hooks/useFormatter';
import type { IsoDate } from '@/lib/dates';
import { useAddPlannedGame } from '@/queries/weekPlans';

import { formatClassTitle } from './PlannedClassCard';

interface ChooseGameSheetProps {
  weekStart: IsoDate;
  partnerId: string | null;
  plannedClass: PlannedClassResponse;
  onClose: () => void;
}

export function ChooseGameSheet({
  weekStart,
  partnerId,
  plannedClass,
  onClose,
}: ChooseGameSheetProps): ReactNode {
  const { classSession, plannedGames, allowsLegEntanglements } = plannedClass;
  const formatter = useFormatter();
  const addGame = useAddPlannedGame();
  return (
    <AddGameSheet
      subtitle={formatClassTitle(formatter, classSession)}
      partnerId={partnerId ?? undefined}
      excludedSystem={allowsLegEntanglements ? undefined : 'leg_entanglements'}
      excludedIds={plannedGames.map((game) => game.id)}
      isBusy={addGame.isPending}
      error={addGame.error}
      onAdd={(gameId) =>
        addGame.mutate(
          { path: { weekStart, classId: classSession.id, gameId } },
          { onSuccess: onClose },
        )
      }
      onClose={onClose}
    />
  );
}
