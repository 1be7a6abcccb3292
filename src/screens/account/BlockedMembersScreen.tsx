import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PersonResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { BlockMemberSheet } from '@/components/BlockMemberSheet';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Button, Card, EmptyState, QueryList, RowContent } from '@/components/ui';
import { useBlockedMembers } from '@/queries/blocks';

export function BlockedMembersScreen(): ReactNode {
  const { t } = useTranslation();
  const blockedQuery = useBlockedMembers();
  const [selectedMember, setSelectedMember] = useState<PersonResponse | null>(null);
  return (
    <Screen header={<StackHeader title={t('blocks.title')} />}>
      <QueryList
        query={blockedQuery}
        renderItem={(member) => (
          <Card>
            <RowContent
              leading={<Avatar person={member} />}
              title={member.displayName}
              trailing={
                <Button
                  size="small"
                  variant="secondary"
                  label={t('blocks.unblock.confirm')}
                  accessibilityLabel={t('blocks.unblock.action', { name: member.displayName })}
                  onPress={() => setSelectedMember(member)}
                />
              }
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="shield-checkmark"
            title={t('blocks.emptyTitle')}
            message={t('blocks.emptyMessage')}
          />
        }
      />
      {selectedMember && (
        <BlockMemberSheet
          action="unblock"
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Screen>
  );
}
