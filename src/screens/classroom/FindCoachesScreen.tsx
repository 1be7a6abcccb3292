import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassroomSummary } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { useRankLabel } from '@/components/Belt';
import { ClassroomBanner } from '@/components/media/ClassroomBanner';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Badge,
  Card,
  CardSkeleton,
  Chevron,
  EmptyState,
  QueryList,
  RowContent,
  SearchField,
  Text,
} from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useClassroomDirectory } from '@/queries/classrooms';

export function FindCoachesScreen({ navigation }: ScreenProps<'FindCoaches'>): ReactNode {
  const { t } = useTranslation();
  const getRankLabel = useRankLabel();
  const [search, setSearch] = useState('');
  const directoryQuery = useClassroomDirectory(search);

  function renderClassroom(classroom: ClassroomSummary): ReactNode {
    const { coach, description, access } = classroom;
    return (
      <Card onPress={() => navigation.navigate('CoachClassroom', { coachId: coach.id })}>
        <ClassroomBanner classroom={classroom} />
        <RowContent
          leading={<Avatar person={coach} />}
          title={coach.displayName}
          subtitle={coach.belt ? getRankLabel(coach.belt, coach.stripes) : undefined}
          trailing={
            access === 'active' ? (
              <Badge color="success" label={t('classroom.subscribed')} />
            ) : (
              <Chevron />
            )
          }
        />
        {description ? (
          <Text variant="secondary" color="muted" numberOfLines={3}>
            {description}
          </Text>
        ) : null}
      </Card>
    );
  }

  return (
    <Screen header={<StackHeader title={t('classroom.findCoaches')} />}>
      <QueryList
        query={directoryQuery}
        renderItem={renderClassroom}
        skeleton={<CardSkeleton heights={[260, 260]} />}
        header={<SearchField label={t('classroom.searchCoaches')} onSearch={setSearch} />}
        emptyState={
          <EmptyState
            icon="school"
            title={search ? t('common.noResults', { search }) : t('classroom.noCoachesTitle')}
            message={t('classroom.noCoachesMessage')}
          />
        }
      />
    </Screen>
  );
}
