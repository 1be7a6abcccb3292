import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChallengeResponse } from '@/api/generated';
import { ChallengeCard } from '@/components/ChallengeCard';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Column, EmptyState, IconButton, QueryList, SectionHeader } from '@/components/ui';
import { useGymToday } from '@/hooks/useGymToday';
import { addDays, DAYS_PER_WEEK, getWeekStart, type IsoDate } from '@/lib/dates';
import { useChallenges } from '@/queries/challenges';
import { useMe } from '@/queries/me';

import { useWeekLabel } from './useWeekLabel';

function findAvailableWeek(challenges: ChallengeResponse[], today: IsoDate): IsoDate {
  const usedWeekStarts = new Set(challenges.map((challenge) => challenge.weekStart));
  let weekStart = getWeekStart(today);
  while (usedWeekStarts.has(weekStart)) {
    weekStart = addDays(weekStart, DAYS_PER_WEEK);
  }
  return weekStart;
}

export function ChallengesScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const getWeekLabel = useWeekLabel();
  const today = useGymToday();
  const isCoach = useMe().role === 'coach';
  const challengesQuery = useChallenges();

  function openEditor(): void {
    navigate('ChallengeEditor', {
      weekStart: findAvailableWeek(challengesQuery.data ?? [], today),
    });
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t('challenges.all')}
          action={
            isCoach && (
              <IconButton icon="add" label={t('challengeEditor.new')} onPress={openEditor} />
            )
          }
        />
      }
    >
      <QueryList
        query={challengesQuery}
        renderItem={(challenge, previousChallenge) => (
          <Column gap="md">
            {challenge.status !== previousChallenge?.status && (
              <SectionHeader title={t(`challenges.statuses.${challenge.status}`)} />
            )}
            <ChallengeCard
              challenge={challenge}
              label={getWeekLabel(challenge.weekStart)}
              highlighted={challenge.status === 'open'}
            />
          </Column>
        )}
        emptyState={
          <EmptyState
            icon="flag"
            title={t('challenges.emptyTitle')}
            message={isCoach ? t('challenges.emptyCoachMessage') : t('challenges.emptyMessage')}
            action={
              isCoach
                ? { icon: 'add', label: t('challenges.addFirst'), onPress: openEditor }
                : undefined
            }
          />
        }
      />
    </Screen>
  );
}
