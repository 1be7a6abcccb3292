import type { GameResponse, System } from '@/api/generated';
import { formOptions, Stack } from '@/navigation/Stack';
import { ClassGamesScreen } from '@/screens/games/ClassGamesScreen';
import { GameDetailScreen } from '@/screens/games/GameDetailScreen';
import { GameEditorScreen } from '@/screens/games/GameEditorScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { PartnersScreen } from '@/screens/planning/PartnersScreen';
import { PlanWeekScreen } from '@/screens/planning/PlanWeekScreen';
import { RoundTimerScreen } from '@/screens/roundTimer/RoundTimerScreen';

export type LibraryParams = {
  ClassGames: { classId: string };
  GameDetail: { gameId: string };
  /** Edits `game`, or starts a new game from it with `isDuplicate`. */
  GameEditor: { game: GameResponse; isDuplicate?: boolean } | undefined;
  Library: { section?: 'videos' | 'games'; system?: System } | undefined;
  Partners: undefined;
  PlanWeek: { focus?: System } | undefined;
  RoundTimer: { classId: string };
};

export const libraryRoutes = (
  <>
    <Stack.Screen name="ClassGames" getComponent={() => ClassGamesScreen} />
    <Stack.Screen name="GameDetail" getComponent={() => GameDetailScreen} />
    <Stack.Screen name="GameEditor" getComponent={() => GameEditorScreen} options={formOptions} />
    <Stack.Screen name="Library" getComponent={() => LibraryScreen} />
    <Stack.Screen name="Partners" getComponent={() => PartnersScreen} />
    <Stack.Screen name="PlanWeek" getComponent={() => PlanWeekScreen} />
    <Stack.Screen name="RoundTimer" getComponent={() => RoundTimerScreen} />
  </>
);
