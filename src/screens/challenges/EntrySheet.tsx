import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChallengeEntryResponse } from '@/api/generated';
import { BlockMemberSheet } from '@/components/BlockMemberSheet';
import { ReportSheet } from '@/components/ReportSheet';
import { ActionSheet, ConfirmSheet } from '@/components/ui';
import { getFirstName } from '@/lib/text';
import { useDeleteChallengeEntry } from '@/queries/challenges';
import { useMe } from '@/queries/me';
import { showToast } from '@/stores/toast';

export interface EntrySelection {
  entry: ChallengeEntryResponse;
  sheet: 'menu' | 'delete' | 'block' | 'report';
}

interface EntrySheetProps extends EntrySelection {
  onOpenSheet: (sheet: EntrySelection['sheet']) => void;
  onClose: () => void;
}

/** The menu of an entry, or the confirmation that it leads to. */
export function EntrySheet({ entry, sheet, onOpenSheet, onClose }: EntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const deleteEntry = useDeleteChallengeEntry();
  const isOwn = entry.author.id === me.id;
  const name = entry.author.displayName;

  function handleDeleted(): void {
    showToast(t('challengeEntry.deleted'));
    onClose();
  }

  switch (sheet) {
    case 'block':
      return <BlockMemberSheet member={entry.author} onClose={onClose} />;
    case 'report':
      return <ReportSheet kind="challenge_entry" subjectId={entry.id} onClose={onClose} />;
    case 'delete':
      return (
        <ConfirmSheet
          title={
            isOwn ? t('challengeEntry.deleteOwnTitle') : t('challengeEntry.deleteTitle', { name })
          }
          message={t('challengeEntry.deleteMessage', { xp: entry.earnedXp })}
          confirmLabel={t('common.delete')}
          isBusy={deleteEntry.isPending}
          error={deleteEntry.error}
          onConfirm={() =>
            deleteEntry.mutate({ path: { id: entry.id } }, { onSuccess: handleDeleted })
          }
          onClose={onClose}
        />
      );
    case 'menu':
      return (
        <ActionSheet
          title={t('challengeEntry.label', { name })}
          onClose={onClose}
          actions={[
            (isOwn || me.role === 'coach') && {
              icon: 'trash-outline',
              label: t('challengeEntry.delete'),
              isDestructive: true,
              onPress: () => onOpenSheet('delete'),
            },
            !isOwn && {
              icon: 'flag-outline',
              label: t('report.actions.challenge_entry'),
              onPress: () => onOpenSheet('report'),
            },
            !isOwn && {
              icon: 'ban-outline',
              label: t('blocks.block.action', { name: getFirstName(name) }),
              isDestructive: true,
              onPress: () => onOpenSheet('block'),
            },
          ]}
        />
      );
  }
}
