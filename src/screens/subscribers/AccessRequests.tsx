import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccessRequestResponse, PersonResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import {
  Card,
  ErrorNotice,
  IconButton,
  LoadMoreButton,
  QueryView,
  Row,
  RowContent,
  SectionHeader,
} from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useAccessRequests, useDeclineAccessRequest } from '@/queries/subscriptions';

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

  function renderRequest({ user, createdAt }: AccessRequestResponse): ReactNode {
    const name = user.displayName;
    return (
      <RowContent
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
    <QueryView compact query={requestsQuery} skeleton={null}>
      {(requests) =>
        requests.length > 0 && (
          <Card highlighted>
            <SectionHeader variant="label" title={t('subscribers.requests')} />
            {requests.map(renderRequest)}
            <ErrorNotice error={declineRequest.error} />
            <LoadMoreButton query={requestsQuery} />
          </Card>
        )
      }
    </QueryView>
  );
}
