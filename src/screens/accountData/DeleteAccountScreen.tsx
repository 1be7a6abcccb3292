import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeResponse, OwnedGymSummary } from '@/api/generated';
import { ExportDataRow } from '@/components/accountData/ExportDataRow';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Button,
  ConfirmSheet,
  ListCard,
  ScrollContent,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useAccountSummary, useDeleteAccount } from '@/queries/accountData';
import { useMeQuery } from '@/queries/me';

import { DeletionConsequences } from './DeletionConsequences';

interface DeletionSheetProps {
  me: MeResponse;
  ownedGym: OwnedGymSummary | null;
  onClose: () => void;
}

function DeletionSheet({ me, ownedGym, onClose }: DeletionSheetProps): ReactNode {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount(me.id);
  return (
    <ConfirmSheet
      title={
        ownedGym
          ? t('deleteAccount.confirmCoachTitle', { gymName: ownedGym.name })
          : t('deleteAccount.confirmTitle')
      }
      message={t('deleteAccount.confirmMessage', { email: me.email })}
      confirmLabel={t('deleteAccount.confirm')}
      cancelLabel={t('deleteAccount.cancel')}
      isBusy={deleteAccount.isPending}
      error={deleteAccount.error}
      onConfirm={() => deleteAccount.mutate({})}
      onClose={onClose}
    />
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const me = useMeQuery().data;
  const summaryQuery = useAccountSummary();
  const [isConfirming, setIsConfirming] = useState(false);
  const header = <StackHeader title={t('deleteAccount.title')} />;
  return (
    <QueryScreen query={summaryQuery} fallbackHeader={header}>
      {(summary) => (
        <Screen
          header={header}
          footer={
            <Button
              variant="danger"
              label={t('deleteAccount.action')}
              onPress={() => setIsConfirming(true)}
            />
          }
        >
          <ScrollContent>
            <Text color="muted">{t('deleteAccount.introduction')}</Text>
            <DeletionConsequences summary={summary} />
            <SectionHeader variant="label" title={t('deleteAccount.keepCopy')} />
            <ListCard>
              <ExportDataRow />
            </ListCard>
          </ScrollContent>
          {isConfirming && me && (
            <DeletionSheet
              me={me}
              ownedGym={summary.ownedGym}
              onClose={() => setIsConfirming(false)}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
