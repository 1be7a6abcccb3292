import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PathSummary } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Card,
  CardSkeleton,
  Chevron,
  Chip,
  ChipGroup,
  EmptyState,
  IconButton,
  QueryList,
  RowContent,
} from '@/components/ui';
import { getPathGroup } from '@/lib/paths';
import { useMe } from '@/queries/me';
import { usePaths } from '@/queries/paths';

import { PathCover } from './PathCover';

const FILTERS = ['all', 'positions', 'submissions'] as const;

function PathCard({ path }: { path: PathSummary }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id, stepCount, nextStep } = path;
  return (
    <Card onPress={() => navigate('Path', { pathId: id })}>
      <PathCover
        compact
        path={path}
        label={`${t(`paths.groups.${getPathGroup(path)}`)} · ${t('paths.stepCount', { count: stepCount })}`}
      />
      <RowContent
        icon={nextStep ? 'play-circle' : 'checkmark-circle'}
        color={nextStep ? undefined : 'success'}
        title={nextStep ? t('paths.next', { title: nextStep.title }) : t('paths.complete')}
        trailing={<Chevron />}
      />
    </Card>
  );
}

export function PathsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isCoach = useMe().role === 'coach';
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const pathsQuery = usePaths();
  const hasPaths = !!pathsQuery.data?.length;
  const matchingPaths = pathsQuery.data?.filter(
    (path) => filter === 'all' || getPathGroup(path) === filter,
  );
  const openEditor = (): void => navigate('PathEditor');

  return (
    <Screen
      header={
        <StackHeader
          title={t('paths.title')}
          action={
            isCoach && <IconButton icon="add" label={t('pathEditor.new')} onPress={openEditor} />
          }
        />
      }
    >
      <QueryList
        query={{ ...pathsQuery, data: matchingPaths }}
        renderItem={(path) => <PathCard path={path} />}
        skeleton={<CardSkeleton heights={[170, 170, 170]} />}
        header={
          hasPaths && (
            <ChipGroup scrollable>
              {FILTERS.map((option) => (
                <Chip
                  key={option}
                  role="radio"
                  label={t(`paths.filters.${option}`)}
                  isSelected={option === filter}
                  onPress={() => setFilter(option)}
                />
              ))}
            </ChipGroup>
          )
        }
        emptyState={
          hasPaths ? (
            <EmptyState
              compact
              icon="funnel-outline"
              title={t('paths.emptyTitle')}
              message={t('paths.noMatchMessage')}
            />
          ) : (
            <EmptyState
              icon="git-branch"
              title={t('paths.emptyTitle')}
              message={isCoach ? t('paths.emptyCoachMessage') : t('paths.emptyMessage')}
              action={
                isCoach
                  ? { icon: 'add', label: t('paths.addFirst'), onPress: openEditor }
                  : undefined
              }
            />
          )
        }
      />
    </Screen>
  );
}
