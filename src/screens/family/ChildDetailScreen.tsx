import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FamilyChildResponse } from '@/api/generated';
import { AttendanceCard } from '@/components/AttendanceCard';
import { ChildIdentity } from '@/components/children/ChildIdentity';
import { RemoveChildSheet } from '@/components/children/RemoveChildSheet';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Button,
  Card,
  CardSkeleton,
  EmptyState,
  getDisplayableData,
  IconButton,
  ListSkeleton,
  QueryView,
  ScrollContent,
  SectionHeader,
} from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useAttendance } from '@/queries/attendanceHistory';
import { useChildren } from '@/queries/children';
import { useMe } from '@/queries/me';

import { NextClassRow } from './NextClassRow';

const ATTENDANCE_PREVIEW_COUNT = 3;

function NextClassCard({ child: { nextClass } }: { child: FamilyChildResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return nextClass ? (
    <Card
      onPress={() => navigation.navigate('ClassDetail', { classId: nextClass.classSession.id })}
    >
      <NextClassRow nextClass={nextClass} />
    </Card>
  ) : (
    <EmptyState
      compact
      icon="calendar-outline"
      title={t('family.noClassBooked')}
      message={t('family.noClassMessage')}
    />
  );
}

function RecentAttendance({ child }: { child: FamilyChildResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attendanceQuery = useAttendance(child.id);
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('Attendance', { attendeeId: child.id }),
  };
  return (
    <>
      <SectionHeader
        title={t('attendance.title')}
        action={attendanceQuery.data?.length ? seeAllAction : undefined}
      />
      <QueryView compact query={attendanceQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(records) =>
          records.length === 0 ? (
            <EmptyState
              compact
              icon="checkmark-done"
              title={t('attendance.emptyTitle')}
              message={t('attendance.emptyMessage')}
            />
          ) : (
            records
              .slice(0, ATTENDANCE_PREVIEW_COUNT)
              .map((record) => <AttendanceCard key={record.id} attendance={record} />)
          )
        }
      </QueryView>
    </>
  );
}

export function ChildDetailScreen({ navigation, route }: ScreenProps<'ChildDetail'>): ReactNode {
  const { childId } = route.params;
  const { t } = useTranslation();
  const isParent = useMe().role === 'parent';
  const childrenQuery = useChildren();
  const [childToRemove, setChildToRemove] = useState<FamilyChildResponse | null>(null);
  const child =
    childToRemove ?? getDisplayableData(childrenQuery)?.find(({ id }) => id === childId);

  const editButton = child && (
    <IconButton
      icon="create-outline"
      label={t('children.edit')}
      onPress={() => navigation.navigate('ChildEditor', { child })}
    />
  );
  const bookButton = child && isParent && (
    <Button
      icon="calendar-outline"
      label={t('family.bookClass')}
      onPress={() => navigation.navigate('ChildClasses', { childId, name: child.name })}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('children.detailTitle')} action={editButton} />}
      footer={bookButton}
    >
      <ScrollContent>
        <QueryView query={childrenQuery} skeleton={<CardSkeleton heights={[180, 90, 160]} />}>
          {() =>
            child ? (
              <>
                <Card highlighted>
                  <ChildIdentity child={child} />
                </Card>
                <SectionHeader title={t('family.nextClass')} />
                <NextClassCard child={child} />
                <RecentAttendance child={child} />
                <Button
                  variant="dangerText"
                  size="small"
                  icon="trash-outline"
                  label={t('children.remove')}
                  onPress={() => setChildToRemove(child)}
                />
              </>
            ) : (
              <EmptyState
                icon="person-remove"
                title={t('family.childMissingTitle')}
                message={t('family.childMissingMessage')}
              />
            )
          }
        </QueryView>
      </ScrollContent>
      {childToRemove && (
        <RemoveChildSheet
          child={childToRemove}
          onRemoved={navigation.goBack}
          onClose={() => setChildToRemove(null)}
        />
      )}
    </Screen>
  );
}
