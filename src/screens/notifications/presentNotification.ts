import type { NotificationResponse } from '@/api/generated';

import type { Presentation, PresenterContext } from './presentation';

function presentMemberJoined({ t, navigation, actor }: PresenterContext): Presentation {
  return {
    icon: 'person-add',
    color: 'success',
    title: t('notifications.memberJoined', { name: actor?.displayName }),
    openSubject: () => navigation.navigate('Tabs', undefined, { pop: true }),
  };
}

export function presentNotification(
  content: NotificationResponse['content'],
  context: PresenterContext,
): Presentation {
  switch (content.kind) {
    case 'member_joined':
      return presentMemberJoined(context);
  }
}
