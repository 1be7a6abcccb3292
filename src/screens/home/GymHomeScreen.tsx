import type { ReactNode } from 'react';

import { TimetableWarning } from '@/components/classes/TimetableWarning';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { ScrollContent } from '@/components/ui';
import { ViewSwitcher } from '@/components/ViewSwitcher';

import { CoachDashboard } from './CoachDashboard';
import { GymTodayClasses } from './GymTodayClasses';

export function GymHomeScreen(): ReactNode {
  return (
    <Screen header={<TabHeader />}>
      <ScrollContent>
        <ViewSwitcher />
        <GymTodayClasses />
        <TimetableWarning />
        <CoachDashboard />
      </ScrollContent>
    </Screen>
  );
}
