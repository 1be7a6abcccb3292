import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMe } from '@/queries/me';
import { useUnreadNotificationCount } from '@/queries/notifications';
import { sizes, spacing } from '@/theme';

import { Avatar } from './Avatar';
import { Belt } from './Belt';
import { Column, CountBadge, IconButton, Row, Text, Touchable } from './ui';

export function TabHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const unreadCount = useUnreadNotificationCount();
  return (
    <Row gap="none" style={styles.header}>
      <Touchable
        aria-label={t('account.profile')}
        onPress={() => navigation.navigate('Profile')}
        style={styles.identity}
      >
        <Avatar person={me} />
        <Column flex>
          <Text variant="bodyStrong" numberOfLines={1}>
            {me.displayName}
          </Text>
          <Row>
            {me.belt && <Belt belt={me.belt} stripes={me.stripes} />}
            <Text variant="secondary" color="muted" numberOfLines={1}>
              {me.gym.name}
            </Text>
          </Row>
        </Column>
      </Touchable>
      <IconButton
        icon="notifications-outline"
        label={
          unreadCount > 0
            ? t('notifications.bellWithUnread', { count: unreadCount })
            : t('notifications.title')
        }
        onPress={() => navigation.navigate('Notifications')}
      >
        <CountBadge count={unreadCount} style={styles.bellBadge} />
      </IconButton>
      <IconButton
        icon="settings-outline"
        label={t('account.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  identity: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  bellBadge: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
});
