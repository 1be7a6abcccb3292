import { formOptions, playerOptions, Stack } from '@/navigation/Stack';
import { ChallengeEditorScreen } from '@/screens/challenges/ChallengeEditorScreen';
import { ChallengeEntryScreen } from '@/screens/challenges/ChallengeEntryScreen';
import { ChallengeScreen } from '@/screens/challenges/ChallengeScreen';
import { ChallengesScreen } from '@/screens/challenges/ChallengesScreen';

export type ChallengeParams = {
  Challenges: undefined;
  Challenge: { challengeId: string };
  ChallengeEntry: { challengeId: string };
  /** `weekStart` is the suggested week of a new challenge. */
  ChallengeEditor: { challengeId: string } | { weekStart: string };
};

export const challengeRoutes = (
  <>
    <Stack.Screen name="Challenges" getComponent={() => ChallengesScreen} />
    <Stack.Screen name="Challenge" getComponent={() => ChallengeScreen} options={playerOptions} />
    <Stack.Screen
      name="ChallengeEntry"
      getComponent={() => ChallengeEntryScreen}
      options={formOptions}
    />
    <Stack.Screen
      name="ChallengeEditor"
      getComponent={() => ChallengeEditorScreen}
      options={formOptions}
    />
  </>
);
