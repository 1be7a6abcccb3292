import type { ReactNode } from 'react';

import { InviteCodeCard } from '@/components/InviteCodeCard';
import { CardSkeleton, QueryView } from '@/components/ui';
import { useDashboard } from '@/queries/dashboard';
import { useMe } from '@/queries/me';

import { AttentionList } from './AttentionList';
import { GymShortcuts } from './GymShortcuts';
import { LatestSummaryCard } from './LatestSummaryCard';
import { StudentGrid } from './StudentGrid';

export function CoachDashboard(): ReactNode {
  const { gym } = useMe();
  const dashboardQuery = useDashboard();
  return (
    <>
      {gym.inviteCode && dashboardQuery.data?.studentCount === 0 && (
        <InviteCodeCard gymName={gym.name} inviteCode={gym.inviteCode} />
      )}
      <LatestSummaryCard />
      <GymShortcuts />
      <QueryView query={dashboardQuery} skeleton={<CardSkeleton heights={[180, 220]} />}>
        {(dashboard) => (
          <>
            <AttentionList dashboard={dashboard} />
            <StudentGrid dashboard={dashboard} />
          </>
        )}
      </QueryView>
    </>
  );
}
