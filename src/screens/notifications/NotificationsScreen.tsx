import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationResponse } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Badge,
  Card,
  Column,
  EmptyState,
  ErrorNotice,
  IconButton,
  IconTile,
  QueryList,
  Row,
  Text,
} from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import {
  useMarkNotificationRead,
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '@/queries/notifications';

import { presentNotification } from './presentNotification';

function NotificationCard({ notification }: { notification: NotificationResponse }): ReactNode {
  const { id, actor, content, createdAt, readAt } = notification;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const markRead = useMarkNotificationRead();
  const { icon, color, title, body, openSubject } = presentNotification(content, {
    t,
    formatter,
    navigation,
    actor,
  });

  function handlePress(): void {
    if (!readAt) {
      markRead.mutate({ path: { id } });
    }
    openSubject();
  }

  return (
    <Card onPress={handlePress}>
      <Row gap="md" align="flex-start">
        <IconTile name={icon} color={readAt ? 'muted' : color} />
        <Column flex gap="xxs">
          <Text variant={readAt ? 'body' : 'bodyStrong'}>{title}</Text>
          {body ? (
            <Text variant="secondary" numberOfLines={3}>
              {body}
            </Text>
          ) : null}
          <Row wrap justify="space-between">
            <Text variant="secondary" color="muted">
              {formatter.formatTimeAgo(createdAt, now)}
            </Text>
            {!readAt && <Badge label={t('notifications.unread')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const notificationsQuery = useNotifications();
  const markAllRead = useMarkNotificationsRead();
  const unreadCount = useUnreadNotificationCount();
  const newest = notificationsQuery.data?.[0];
  const markAllButton = newest && (unreadCount > 0 || !newest.readAt) && (
    <IconButton
      icon="checkmark-done"
      label={t('notifications.markAllRead')}
      disabled={markAllRead.isPending}
      onPress={() => markAllRead.mutate({ body: { createdUntil: newest.createdAt } })}
    />
  );
  return (
    <Screen header={<StackHeader title={t('notifications.title')} action={markAllButton} />}>
      <QueryList
        query={notificationsQuery}
        header={markAllRead.isError && <ErrorNotice error={markAllRead.error} />}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        emptyState={
          <EmptyState
            icon="notifications"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
