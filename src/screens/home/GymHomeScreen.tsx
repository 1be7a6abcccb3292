import type { ReactNode } from 'react';

import { InviteCodeCard } from '@/components/InviteCodeCard';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { ScrollContent } from '@/components/ui';
import { ViewSwitcher } from '@/components/ViewSwitcher';
import { useMe } from '@/queries/me';

export function GymHomeScreen(): ReactNode {
  const { gym } = useMe();
  return (
    <Screen header={<TabHeader />}>
      <ScrollContent>
        <ViewSwitcher />
        {gym.inviteCode && <InviteCodeCard gymName={gym.name} inviteCode={gym.inviteCode} />}
      </ScrollContent>
    </Screen>
  );
}
