import type { ReactNode } from 'react';

import { RecentSessions } from '@/components/RecentSessions';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { CardSkeleton, QueryView, ScrollContent, StaleDataNotice } from '@/components/ui';
import { ViewSwitcher } from '@/components/ViewSwitcher';
import { useProgress } from '@/queries/progress';

import { ContinuePathCard } from './ContinuePathCard';
import { CurrentChallengeCard } from './CurrentChallengeCard';
import { DeferredContent } from './DeferredContent';
import { FocusCard } from './FocusCard';
import { LogSessionCard } from './LogSessionCard';
import { ProgressCard } from './ProgressCard';
import { StudentShortcuts } from './StudentShortcuts';
import { StudentTodayClasses } from './StudentTodayClasses';

export function StudentHomeScreen(): ReactNode {
  const progressQuery = useProgress();
  return (
    <Screen header={<TabHeader />}>
      <ScrollContent>
        <ViewSwitcher />
        {progressQuery.data && <StaleDataNotice query={progressQuery} />}
        <QueryView compact query={progressQuery} skeleton={<CardSkeleton heights={[174]} />}>
          {(progress) => <ProgressCard progress={progress} />}
        </QueryView>
        <LogSessionCard />
        <StudentTodayClasses />
        <StudentShortcuts />
        <FocusCard />
        <DeferredContent>
          <CurrentChallengeCard />
          <ContinuePathCard />
          <RecentSessions maxCount={2} />
        </DeferredContent>
      </ScrollContent>
    </Screen>
  );
}
