import type { NotificationResponse } from '@/api/generated';

import type { Presentation, PresenterContext } from './presentation';
import {
  presentBookingRemoved,
  presentClassCancelled,
  presentClassChanged,
  presentSeriesEnded,
  presentWaitlistPromoted,
} from './presentClassNotifications';
import { presentAccessGranted, presentAccessRequested } from './presentClassroomNotifications';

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
    case 'booking_removed':
      return presentBookingRemoved(content, context);
    case 'class_cancelled':
      return presentClassCancelled(content, context);
    case 'class_changed':
      return presentClassChanged(content, context);
    case 'series_ended':
      return presentSeriesEnded(content, context);
    case 'waitlist_promoted':
      return presentWaitlistPromoted(content, context);
    case 'access_granted':
      return presentAccessGranted(context);
    case 'access_requested':
      return presentAccessRequested(context);
    case 'member_joined':
      return presentMemberJoined(context);
  }
}
