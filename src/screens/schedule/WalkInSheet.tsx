import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendeeResponse, ClassRosterResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { useRankLabel } from '@/components/Belt';
import {
  EmptyState,
  ErrorNotice,
  Icon,
  ListRow,
  ListSheet,
  SearchField,
  SegmentedControl,
} from '@/components/ui';
import { useMarkAttendance } from '@/queries/attendance';
import { useGymChildren } from '@/queries/children';
import { useMembers } from '@/queries/gyms';
import { excludeItems } from '@/queries/listState';
import type { ListQueryState } from '@/queries/types';
import { showToast } from '@/stores/toast';

const GROUPS = ['members', 'kids'] as const;
type Group = (typeof GROUPS)[number];

function useAttendees(group: Group, search: string): ListQueryState<AttendeeResponse> {
  const membersQuery = useMembers(search);
  const childrenQuery = useGymChildren(search);
  if (group === 'members') {
    const data = membersQuery.data?.map((member) => ({ ...member, parentName: null }));
    return { ...membersQuery, data };
  }
  const data = childrenQuery.data?.map((child) => ({
    ...child,
    displayName: child.name,
    parentName: child.parent.displayName,
  }));
  return { ...childrenQuery, data };
}

interface WalkInSheetProps {
  roster: ClassRosterResponse;
  onClose: () => void;
}

/** Marks a member or a child present without a booking. */
export function WalkInSheet({ roster, onClose }: WalkInSheetProps): ReactNode {
  const { classSession, booked, walkIns } = roster;
  const { t } = useTranslation();
  const getRankLabel = useRankLabel();
  const markAttendance = useMarkAttendance();
  const [group, setGroup] = useState<Group>(classSession.type === 'kids' ? 'kids' : 'members');
  const [search, setSearch] = useState('');
  const attendeesQuery = useAttendees(group, search);
  const listedIds = [...booked, ...walkIns].map((entry) => entry.attendee.id);
  const savingIds = markAttendance.isPending ? markAttendance.variables.body.attendeeIds : [];

  function addWalkIn({ id, displayName }: AttendeeResponse): void {
    markAttendance.mutate(
      { path: { id: classSession.id }, body: { attendeeIds: [id], status: 'present' } },
      {
        onSuccess: () => {
          showToast(t('dayRoster.walkInAdded', { name: displayName }));
          onClose();
        },
      },
    );
  }

  function describeAttendee({ parentName, belt, stripes }: AttendeeResponse): string | undefined {
    if (parentName) {
      return t('dayRoster.parent', { name: parentName });
    }
    return belt ? getRankLabel(belt, stripes) : undefined;
  }

  return (
    <ListSheet
      title={t('dayRoster.addWalkIn')}
      subtitle={classSession.name}
      query={excludeItems(attendeesQuery, listedIds)}
      controls={
        <>
          <SegmentedControl
            label={t('dayRoster.addWalkIn')}
            options={GROUPS}
            getOptionLabel={(option) => t(`dayRoster.${option}`)}
            value={group}
            onChange={setGroup}
          />
          <SearchField label={t('dayRoster.search')} onSearch={setSearch} />
        </>
      }
      filter={[group, search]}
      renderItem={(attendee) => (
        <ListRow
          leading={<Avatar person={attendee} />}
          title={attendee.displayName}
          subtitle={describeAttendee(attendee)}
          trailing={
            <Icon
              name={savingIds.includes(attendee.id) ? 'checkmark-circle' : 'add-circle-outline'}
              size={26}
            />
          }
          disabled={markAttendance.isPending}
          onPress={() => addWalkIn(attendee)}
        />
      )}
      emptyState={
        <EmptyState
          compact
          icon="people-outline"
          title={t('dayRoster.noCandidatesTitle')}
          message={t('dayRoster.noCandidatesMessage')}
        />
      }
      footer={markAttendance.isError && <ErrorNotice error={markAttendance.error} />}
      onClose={onClose}
    />
  );
}
