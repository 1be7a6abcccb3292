import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useState } from 'react';

import { useClearReminders } from '@/hooks/useClearReminders';
import { OutboxProvider } from '@/outbox/OutboxProvider';
import { isMember, MeContext, useMeQuery } from '@/queries/me';
import { createPersistOptions } from '@/queries/persistence';
import { createQueryClient } from '@/queries/queryClient';
import { SocketProvider } from '@/queries/SocketProvider';
import { AccountLoadingScreen } from '@/screens/onboarding/AccountLoadingScreen';
import { useAuthStore } from '@/stores/authSession';

import { MemberNavigator } from './MemberNavigator';
import { authRoutes } from './routes/auth';
import { legalRoutes } from './routes/legal';
import { onboardingRoutes } from './routes/onboarding';
import { StackContainer } from './StackContainer';

function AccountNavigator(): ReactNode {
  const meQuery = useMeQuery();
  const me = meQuery.data;
  useClearReminders(me?.gym === null);
  if (!me) {
    return <AccountLoadingScreen query={meQuery} />;
  }
  if (!isMember(me)) {
    return <StackContainer>{onboardingRoutes}</StackContainer>;
  }
  return (
    <MeContext key={me.gym.id} value={me}>
      <SocketProvider>
        <MemberNavigator />
      </SocketProvider>
    </MeContext>
  );
}

/** Each account has its own query cache and outbox. */
function SignedInRoot({ userId }: { userId: string }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(userId));
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <OutboxProvider userId={userId}>
        <AccountNavigator />
      </OutboxProvider>
    </PersistQueryClientProvider>
  );
}

function SignedOutRoot(): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <StackContainer>
        {authRoutes}
        {legalRoutes}
      </StackContainer>
    </QueryClientProvider>
  );
}

export function RootNavigator(): ReactNode {
  const userId = useAuthStore((state) => state.session?.userId);
  useClearReminders(userId === undefined);
  return userId ? <SignedInRoot key={userId} userId={userId} /> : <SignedOutRoot />;
}
