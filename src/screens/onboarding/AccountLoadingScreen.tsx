import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { Screen } from '@/components/Screen';
import { CardSkeleton, QueryFallback, ScrollContent } from '@/components/ui';
import type { QueryState } from '@/queries/types';

import { OnboardingHeader } from './OnboardingHeader';

/** Shown until the account loads, when the device has no cached copy of it. */
export function AccountLoadingScreen({ query }: { query: QueryState<unknown> }): ReactNode {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Screen header={<OnboardingHeader />}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={<CardSkeleton heights={[176, 96, 140]} />} />
      </ScrollContent>
    </Screen>
  );
}
