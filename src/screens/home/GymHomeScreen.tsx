import type { ReactNode } from 'react';

import { TimetableWarning } from '@/components/classes/TimetableWarning';
import { InviteCodeCard } from '@/components/InviteCodeCard';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { ScrollContent } from '@/components/ui';
import { ViewSwitcher } from '@/components/ViewSwitcher';
import { useMe } from '@/queries/me';

import { GymTodayClasses } from './GymTodayClasses';

export function GymHomeScreen(): ReactNode {
  const { gym } = useMe();
  return (
    <Screen header={<TabHeader />}>
      <ScrollContent>
        <ViewSwitcher />
        <GymTodayClasses />
        <TimetableWarning />
        {gym.inviteCode && <InviteCodeCard gymName={gym.name} inviteCode={gym.inviteCode} />}
      </ScrollContent>
    </Screen>
  );
}
