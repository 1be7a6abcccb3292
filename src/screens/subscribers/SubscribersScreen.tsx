import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PersonResponse, SubscriberResponse } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  ActionSheet,
  Button,
  ConfirmSheet,
  EmptyState,
  QueryList,
  SearchField,
} from '@/components/ui';
import { useRevokeAccess, useSubscribers } from '@/queries/subscriptions';

import { AccessRequests } from './AccessRequests';
import { GranteePickerSheet } from './GranteePickerSheet';
import { type Grantees, GrantSheet } from './GrantSheet';
import { SubscriberCard } from './SubscriberCard';

type OpenSheet =
  | { type: 'picker' }
  | { type: 'grant'; grantees: Grantees }
  | { type: 'menu' | 'revoke'; subscriber: SubscriberResponse };

function RevokeSheet({ user, onClose }: { user: PersonResponse; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const revokeAccess = useRevokeAccess();
  return (
    <ConfirmSheet
      title={t('subscribers.revokeTitle', { name: user.displayName })}
      message={t('subscribers.revokeMessage')}
      confirmLabel={t('subscribers.revoke')}
      isBusy={revokeAccess.isPending}
      error={revokeAccess.error}
      onConfirm={() => revokeAccess.mutate({ path: { id: user.id } }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function SubscribersScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const subscribersQuery = useSubscribers(search);

  function closeSheet(): void {
    setSheet(null);
  }

  function openGrantSheet(user: PersonResponse): void {
    setSheet({ type: 'grant', grantees: { userIds: [user.id], label: user.displayName } });
  }

  function renderMenu(subscriber: SubscriberResponse): ReactNode {
    const { user, source, isCurrent } = subscriber;
    const isGranted = isCurrent && source === 'grant';
    return (
      <ActionSheet
        title={user.displayName}
        subtitle={source === 'purchase' ? t('subscribers.purchaseHint') : undefined}
        onClose={closeSheet}
        actions={[
          {
            icon: 'calendar-outline',
            label: isGranted ? t('subscribers.changeDate') : t('subscribers.grant'),
            onPress: () => openGrantSheet(user),
          },
          isGranted && {
            icon: 'lock-closed-outline',
            label: t('subscribers.revoke'),
            isDestructive: true,
            onPress: () => setSheet({ type: 'revoke', subscriber }),
          },
        ]}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('subscribers.title')} />}
      footer={
        <Button
          icon="key-outline"
          label={t('subscribers.grant')}
          onPress={() => setSheet({ type: 'picker' })}
        />
      }
    >
      <QueryList
        query={subscribersQuery}
        renderItem={(subscriber) => (
          <SubscriberCard
            subscriber={subscriber}
            onPress={() => setSheet({ type: 'menu', subscriber })}
          />
        )}
        header={
          <>
            {subscribersQuery.data && <AccessRequests onAccept={openGrantSheet} />}
            <SearchField label={t('subscribers.search')} onSearch={setSearch} />
          </>
        }
        emptyState={
          <EmptyState
            icon="people"
            title={search ? t('common.noResults', { search }) : t('subscribers.emptyTitle')}
            message={t('subscribers.emptyMessage')}
          />
        }
      />
      {sheet?.type === 'picker' && (
        <GranteePickerSheet
          onConfirm={(grantees) => setSheet({ type: 'grant', grantees })}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'grant' && <GrantSheet grantees={sheet.grantees} onClose={closeSheet} />}
      {sheet?.type === 'menu' && renderMenu(sheet.subscriber)}
      {sheet?.type === 'revoke' && (
        <RevokeSheet user={sheet.subscriber.user} onClose={closeSheet} />
      )}
    </Screen>
  );
}
