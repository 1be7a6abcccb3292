import type { ReactNode } from 'react';

import { CardSkeleton, QueryView } from '@/components/ui';
import { useDashboard } from '@/queries/dashboard';

import { AttentionList } from './AttentionList';
import { DeferredContent } from './DeferredContent';
import { GymShortcuts } from './GymShortcuts';
import { LatestSummaryCard } from './LatestSummaryCard';
import { SetupChecklist } from './SetupChecklist';
import { StudentGrid } from './StudentGrid';

export function CoachDashboard(): ReactNode {
  const dashboardQuery = useDashboard();
  return (
    <>
      {dashboardQuery.data && <SetupChecklist dashboard={dashboardQuery.data} />}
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
    </>
  );
}
