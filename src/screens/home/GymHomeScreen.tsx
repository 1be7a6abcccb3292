import type { ReactNode } from 'react';

import { TimetableWarning } from '@/components/classes/TimetableWarning';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { CardSkeleton, QueryView, ScrollContent } from '@/components/ui';
import { ViewSwitcher } from '@/components/ViewSwitcher';
import { useDashboard } from '@/queries/dashboard';

import { AttentionList } from './AttentionList';
import { DeferredContent } from './DeferredContent';
import { GymShortcuts } from './GymShortcuts';
import { GymTodayClasses } from './GymTodayClasses';
import { LatestSummaryCard } from './LatestSummaryCard';
import { SetupChecklist } from './SetupChecklist';
import { StudentGrid } from './StudentGrid';

export function GymHomeScreen(): ReactNode {
  const dashboardQuery = useDashboard();
  const isNewGym = dashboardQuery.data?.setup.hasClass === false;
  return (
    <Screen header={<TabHeader />}>
      <ScrollContent>
        <ViewSwitcher />
        {dashboardQuery.data && <SetupChecklist dashboard={dashboardQuery.data} />}
        {!isNewGym && <GymTodayClasses />}
        <TimetableWarning />
        <LatestSummaryCard />
        <GymShortcuts />
        <QueryView query={dashboardQuery} skeleton={<CardSkeleton heights={[180, 220]} />}>
          {(dashboard) => (
            <>
              <AttentionList dashboard={dashboard} />
              <DeferredContent>
                <StudentGrid dashboard={dashboard} />
              </DeferredContent>
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
