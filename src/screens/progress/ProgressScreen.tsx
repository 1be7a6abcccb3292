import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatisticsResponse, WeekStatistics } from '@/api/generated';
import { ProgressSummaryCard } from '@/components/ProgressSummaryCard';
import { Screen } from '@/components/Screen';
import { SkillsCard } from '@/components/SkillsCard';
import { StackHeader } from '@/components/StackHeader';
import {
  CardSkeleton,
  IconButton,
  Notice,
  QueryView,
  ScrollContent,
  SegmentedControl,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { createRange } from '@/lib/arrays';
import { addDays, DAYS_PER_WEEK, getWeekStart, type IsoDate } from '@/lib/dates';
import type { ScreenProps } from '@/navigation/types';
import { isLogEntry } from '@/outbox/logPreview';
import { useOutboxEntries } from '@/outbox/OutboxContext';
import { useMe } from '@/queries/me';
import { useProgress, useStatistics } from '@/queries/progress';

import { MatTimeCard } from './MatTimeCard';
import { RollResultsCard } from './RollResultsCard';

const WEEKS_PER_YEAR = 52;
const WEEK_COUNT_OPTIONS = [4, 12, WEEKS_PER_YEAR];
const EMPTY_WEEK = {
  sessionCount: 0,
  durationMin: 0,
  rollCounts: { win: 0, loss: 0, draw: 0, flow: 0 },
};

function listRecentWeeks(
  trainedWeeks: WeekStatistics[],
  weekCount: number,
  today: IsoDate,
): WeekStatistics[] {
  return createRange(weekCount).map((index) => {
    const weekStart = addDays(getWeekStart(today), (index + 1 - weekCount) * DAYS_PER_WEEK);
    return (
      trainedWeeks.find((week) => week.weekStart === weekStart) ?? { ...EMPTY_WEEK, weekStart }
    );
  });
}

function StatisticsCards({ statistics }: { statistics: StatisticsResponse }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const hasUnsyncedLogs = useOutboxEntries().some(isLogEntry);
  const [weekCount, setWeekCount] = useState(12);
  const weeks = listRecentWeeks(statistics.weeks, weekCount, today);
  return (
    <>
      <SegmentedControl
        label={t('progress.period')}
        options={WEEK_COUNT_OPTIONS}
        getOptionLabel={(option) =>
          option === WEEKS_PER_YEAR
            ? t('progress.year')
            : t('progress.weeks', { weekCount: option })
        }
        value={weekCount}
        onChange={setWeekCount}
      />
      {hasUnsyncedLogs && <Notice message={t('progress.chartsAwaitSync')} />}
      <MatTimeCard weeks={weeks} />
      <RollResultsCard weeks={weeks} />
      <SkillsCard skills={statistics.skills} />
    </>
  );
}

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactNode {
  const { t } = useTranslation();
  const { weeklyGoal } = useMe();
  const progressQuery = useProgress();
  const statisticsQuery = useStatistics();
  return (
    <Screen
      header={
        <StackHeader
          title={t('progress.title')}
          action={
            <IconButton
              icon="calendar-outline"
              label={t('history.title')}
              onPress={() => navigation.navigate('History')}
            />
          }
        />
      }
    >
      <ScrollContent>
        <QueryView compact query={progressQuery} skeleton={<CardSkeleton heights={[180]} />}>
          {(progress) => <ProgressSummaryCard progress={progress} weeklyGoal={weeklyGoal} />}
        </QueryView>
        <QueryView query={statisticsQuery} skeleton={<CardSkeleton heights={[190, 110, 220]} />}>
          {(statistics) => <StatisticsCards statistics={statistics} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
