import type { NotificationResponse } from '@/api/generated';

import type { Presentation, PresenterContext } from './presentation';
import {
  presentChallengeEntryRemoved,
  presentChallengePosted,
} from './presentChallengeNotifications';
import { presentChildRankChanged } from './presentChildRankChanged';
import {
  presentBookingRemoved,
  presentClassCancelled,
  presentClassChanged,
  presentSeriesEnded,
  presentWaitlistPromoted,
} from './presentClassNotifications';
import { presentAccessGranted, presentAccessRequested } from './presentClassroomNotifications';
import {
  presentCheckInReceived,
  presentCheckInReplied,
  presentFocusAssigned,
  presentMembershipEnded,
  presentRankChanged,
} from './presentCoaching';
import { presentPartnerLinked } from './presentPartnerLinked';
import { presentPostMentioned, presentPostReplied } from './presentPostNotifications';
import { presentReportReceived } from './presentReportReceived';

function presentMemberJoined({ t, navigation, actor }: PresenterContext): Presentation {
  return {
    icon: 'person-add',
    color: 'success',
    title: t('notifications.memberJoined', { name: actor?.displayName }),
    openSubject: () => actor && navigation.navigate('StudentDetail', { studentId: actor.id }),
  };
}

/** A server that is newer than the installed app can send a kind that the types do not list. */
function presentUnknownKind(_content: never, { t }: PresenterContext): Presentation {
  return {
    icon: 'notifications',
    title: t('notifications.needsUpdate'),
    openSubject: () => undefined,
  };
}

export function presentNotification(
  content: NotificationResponse['content'],
  context: PresenterContext,
): Presentation {
  switch (content.kind) {
    case 'booking_removed':
      return presentBookingRemoved(content, context);
    case 'child_rank_changed':
      return presentChildRankChanged(content, context);
    case 'class_cancelled':
      return presentClassCancelled(content, context);
    case 'class_changed':
      return presentClassChanged(content, context);
    case 'series_ended':
      return presentSeriesEnded(content, context);
    case 'waitlist_promoted':
      return presentWaitlistPromoted(content, context);
    case 'partner_linked':
      return presentPartnerLinked(context);
    case 'access_granted':
      return presentAccessGranted(context);
    case 'access_requested':
      return presentAccessRequested(context);
    case 'challenge_posted':
      return presentChallengePosted(content, context);
    case 'challenge_entry_removed':
      return presentChallengeEntryRemoved(content, context);
    case 'post_mentioned':
      return presentPostMentioned(content, context);
    case 'post_replied':
      return presentPostReplied(content, context);
    case 'check_in_received':
      return presentCheckInReceived(content, context);
    case 'check_in_replied':
      return presentCheckInReplied(context);
    case 'focus_assigned':
      return presentFocusAssigned(content, context);
    case 'rank_changed':
      return presentRankChanged(content, context);
    case 'membership_ended':
      return presentMembershipEnded(content, context);
    case 'report_received':
      return presentReportReceived(context);
    case 'member_joined':
      return presentMemberJoined(context);
    default:
      return presentUnknownKind(content, context);
  }
}
