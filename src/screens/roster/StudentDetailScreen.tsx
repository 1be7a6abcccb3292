import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { parseApiError } from '@/api/ApiError';
import type { FocusResponse } from '@/api/generated';
import { MessageButton } from '@/components/MessageButton';
import { ProgressSummaryCard } from '@/components/ProgressSummaryCard';
import { Screen } from '@/components/Screen';
import { SkillsCard } from '@/components/SkillsCard';
import { StackHeader } from '@/components/StackHeader';
import {
  CardSkeleton,
  EmptyState,
  ListCard,
  ListRow,
  QueryView,
  ScrollContent,
  SectionHeader,
} from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { getFocusLabel } from '@/i18n/focusLabel';
import type { ScreenProps } from '@/navigation/types';
import { useStudent } from '@/queries/students';

import { RemoveMemberButton } from './RemoveMemberButton';
import { StudentIdentityCard } from './StudentIdentityCard';
import { StudentPaths } from './StudentPaths';

function RecordLinks({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="journal-outline"
        title={t('roster.trainingLog')}
        onPress={() => navigation.navigate('StudentLogs', { studentId })}
      />
      <ListRow
        icon="checkmark-done-outline"
        title={t('attendance.title')}
        onPress={() => navigation.navigate('Attendance', { attendeeId: studentId })}
      />
      <ListRow
        icon="pulse-outline"
        title={t('checkIns.inbox')}
        onPress={() => navigation.navigate('CheckInInbox', { studentId })}
      />
    </ListCard>
  );
}

function FocusHistory({ assignments }: { assignments: FocusResponse[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    assignments.length > 0 && (
      <>
        <SectionHeader title={t('focus.history')} />
        <ListCard>
          {assignments.map((focus) => (
            <ListRow
              key={focus.id}
              icon="locate"
              title={getFocusLabel(t, focus)}
              subtitle={t('focus.weekOf', {
                date: formatter.formatDate(focus.weekStart, 'monthDay'),
              })}
            />
          ))}
        </ListCard>
      </>
    )
  );
}

function FormerMemberScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('roster.member')} />}>
      <ScrollContent>
        <EmptyState
          icon="exit-outline"
          title={t('roster.formerMemberTitle')}
          message={t('roster.formerMemberMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}

export function StudentDetailScreen({ route }: ScreenProps<'StudentDetail'>): ReactNode {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const studentQuery = useStudent(studentId);
  if (studentQuery.error && parseApiError(studentQuery.error).code === 'not_found') {
    return <FormerMemberScreen />;
  }
  return (
    <Screen
      header={
        <StackHeader
          title={t('roster.member')}
          action={
            studentQuery.data && <MessageButton memberId={studentId} label={t('roster.message')} />
          }
        />
      }
    >
      <ScrollContent>
        <QueryView query={studentQuery} skeleton={<CardSkeleton heights={[320, 120, 180]} />}>
          {(detail) => (
            <>
              <StudentIdentityCard detail={detail} />
              <RecordLinks studentId={studentId} />
              <SectionHeader title={t('progress.title')} />
              <ProgressSummaryCard progress={detail.progress} weeklyGoal={detail.weeklyGoal} />
              {detail.skills.length > 0 && <SkillsCard skills={detail.skills} />}
              <StudentPaths studentId={studentId} />
              <FocusHistory assignments={detail.focusHistory} />
              <RemoveMemberButton member={detail.student} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
