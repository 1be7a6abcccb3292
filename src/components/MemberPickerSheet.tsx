import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PersonResponse } from '@/api/generated';
import { useMembers } from '@/queries/gyms';

import { Avatar } from './Avatar';
import { useRankLabel } from './Belt';
import {
  EmptyState,
  ListCard,
  ListRow,
  LoadMoreButton,
  QueryView,
  SearchField,
  SelectionMark,
  Sheet,
} from './ui';

interface MemberPickerSheetProps {
  title: string;
  selectedIds: string[];
  excludedIds?: string[];
  onToggle: (member: PersonResponse) => void;
  /** The confirm button, with its error. */
  footer: ReactNode;
  onClose: () => void;
}

/** Searches the gym's members and selects any number of them. */
export function MemberPickerSheet({
  selectedIds,
  excludedIds = [],
  onToggle,
  ...sheetProps
}: MemberPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const getRankLabel = useRankLabel();
  const [search, setSearch] = useState('');
  const membersQuery = useMembers(search);

  function renderMembers(members: PersonResponse[]): ReactNode {
    if (members.length === 0) {
      return (
        <EmptyState
          compact
          icon="people-outline"
          title={t('gym.noMembersTitle')}
          message={t('gym.noMembersMessage')}
        />
      );
    }
    return (
      <ListCard>
        {members.map((member) => (
          <ListRow
            key={member.id}
            role="checkbox"
            aria-checked={selectedIds.includes(member.id)}
            leading={<Avatar person={member} />}
            title={member.displayName}
            subtitle={
              member.belt ? getRankLabel(member.belt, member.stripes) : t(`roles.${member.role}`)
            }
            trailing={<SelectionMark isSelected={selectedIds.includes(member.id)} />}
            onPress={() => onToggle(member)}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <Sheet {...sheetProps} fullHeight>
      <SearchField label={t('gym.searchMembers')} onSearch={setSearch} />
      <QueryView compact query={membersQuery}>
        {(members) => renderMembers(members.filter((member) => !excludedIds.includes(member.id)))}
      </QueryView>
      <LoadMoreButton query={membersQuery} />
    </Sheet>
  );
}
