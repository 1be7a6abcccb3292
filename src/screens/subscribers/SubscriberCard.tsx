import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubscriberResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Badge, Card, RowContent } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { toIsoDate } from '@/lib/dates';

const STATUS_COLORS = { purchase: 'success', grant: 'accent', ended: 'warning' } as const;

interface SubscriberCardProps {
  subscriber: SubscriberResponse;
  onPress: () => void;
}

export function SubscriberCard({ subscriber, onPress }: SubscriberCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { user, source, isCurrent, expiresAt } = subscriber;
  const date = formatter.formatDate(toIsoDate(expiresAt), 'monthDayYear');
  const status = isCurrent ? source : 'ended';
  return (
    <Card onPress={onPress}>
      <RowContent
        leading={<Avatar person={user} />}
        title={user.displayName}
        subtitle={isCurrent ? t('subscribers.until', { date }) : t('subscribers.endedOn', { date })}
        trailing={
          <Badge color={STATUS_COLORS[status]} label={t(`subscribers.statuses.${status}`)} />
        }
      />
    </Card>
  );
}
