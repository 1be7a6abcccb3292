import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccessRequestResponse, PersonResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import {
  Card,
  Column,
  ErrorNotice,
  IconButton,
  ListRow,
  ListSheet,
  QueryView,
  Row,
  SectionHeader,
} from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useAccessRequests, useDeclineAccessRequest } from '@/queries/subscriptions';

const PREVIEW_COUNT = 3;

export function AccessRequests({
  onAccept,
}: {
  onAccept: (user: PersonResponse) => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const requestsQuery = useAccessRequests();
  const declineRequest = useDeclineAccessRequest();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const seeAllAction = { label: t('common.seeAll'), onPress: () => setIsSheetOpen(true) };
  if (isSheetOpen && requestsQuery.data?.length === 0) {
    setIsSheetOpen(false);
  }

  function renderRequest({ user, createdAt }: AccessRequestResponse): ReactNode {
    const name = user.displayName;
    return (
      <ListRow
        key={user.id}
        leading={<Avatar person={user} />}
        title={name}
        subtitle={formatter.formatTimeAgo(createdAt, now)}
        trailing={
          <Row gap="none">
            <IconButton
              icon="close-circle-outline"
              size={32}
              color="muted"
              label={t('subscribers.decline', { name })}
              disabled={declineRequest.isPending}
              onPress={() => declineRequest.mutate({ path: { id: user.id } })}
            />
            <IconButton
              icon="checkmark-circle"
              size={32}
              color="success"
              label={t('subscribers.accept', { name })}
              onPress={() => onAccept(user)}
            />
          </Row>
        }
      />
    );
  }

  return (
    <>
      <QueryView compact query={requestsQuery} skeleton={null}>
        {(requests) =>
          requests.length > 0 && (
            <Card highlighted gap="xs">
              <SectionHeader
                variant="label"
                title={t('subscribers.requests')}
                action={requests.length > PREVIEW_COUNT ? seeAllAction : undefined}
              />
              <Column>{requests.slice(0, PREVIEW_COUNT).map(renderRequest)}</Column>
              <ErrorNotice error={declineRequest.error} />
            </Card>
          )
        }
      </QueryView>
      {isSheetOpen && (
        <ListSheet
          title={t('subscribers.requests')}
          query={requestsQuery}
          renderItem={renderRequest}
          emptyState={null}
          footer={declineRequest.isError && <ErrorNotice error={declineRequest.error} />}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
