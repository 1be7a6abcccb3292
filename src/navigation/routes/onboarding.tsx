import type { PersonResponse } from '@/api/generated';
import { Stack } from '@/navigation/Stack';
import { CreateGymScreen } from '@/screens/onboarding/CreateGymScreen';
import { JoinGymScreen } from '@/screens/onboarding/JoinGymScreen';
import { OnboardingProfileScreen } from '@/screens/onboarding/OnboardingProfileScreen';

import { deleteAccountRoute } from './safety';

type OnboardingProfile = Pick<PersonResponse, 'displayName' | 'belt' | 'stripes'>;

export type OnboardingParams = {
  OnboardingProfile: undefined;
  JoinGym: { profile: OnboardingProfile; role: 'student' | 'parent' };
  CreateGym: { profile: OnboardingProfile };
};

export const onboardingRoutes = (
  <>
    <Stack.Screen name="OnboardingProfile" getComponent={() => OnboardingProfileScreen} />
    <Stack.Screen name="JoinGym" getComponent={() => JoinGymScreen} />
    <Stack.Screen name="CreateGym" getComponent={() => CreateGymScreen} />
    {deleteAccountRoute}
  </>
);
