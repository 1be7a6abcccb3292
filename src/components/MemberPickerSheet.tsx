import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PersonResponse } from '@/api/generated';
import { useMembers } from '@/queries/gyms';
import { excludeItems } from '@/queries/listState';

import { Avatar } from './Avatar';
import { useRankLabel } from './Belt';
import { EmptyState, ListRow, ListSheet, SearchField, SelectionMark } from './ui';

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

  return (
    <ListSheet
      {...sheetProps}
      query={excludeItems(membersQuery, excludedIds)}
      controls={<SearchField label={t('gym.searchMembers')} onSearch={setSearch} />}
      filter={search}
      renderItem={(member) => (
        <ListRow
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
      )}
      emptyState={
        <EmptyState
          compact
          icon="people-outline"
          title={t('gym.noMembersTitle')}
          message={t('gym.noMembersMessage')}
        />
      }
    />
  );
}
