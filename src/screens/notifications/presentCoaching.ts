import type {
  CheckInReceivedContent,
  FocusAssignedContent,
  MembershipEndedContent,
  RankChangedContent,
} from '@/api/generated';
import { getFocusLabel } from '@/i18n/focusLabel';
import { getMood } from '@/lib/moods';

import type { Presentation, PresenterContext } from './presentation';

export function presentFocusAssigned(
  content: FocusAssignedContent,
  { t, formatter, navigation }: PresenterContext,
): Presentation {
  return {
    icon: 'locate',
    title: t('focus.notification', { area: getFocusLabel(t, content) }),
    body: t('focus.weekOf', { date: formatter.formatDate(content.weekStart, 'monthDay') }),
    openSubject: () => navigation.navigate('Focus', { focus: content }),
  };
}

export function presentRankChanged(
  { belt, stripes }: RankChangedContent,
  { t, navigation }: PresenterContext,
): Presentation {
  return {
    icon: 'ribbon',
    color: 'xp',
    title: t('roster.rankNotification'),
    body: `${t(`belts.${belt}`)} · ${t('rank.stripeCount', { count: stripes })}`,
    openSubject: () => navigation.navigate('Profile'),
  };
}

export function presentCheckInReceived(
  content: CheckInReceivedContent,
  { t, navigation, actor }: PresenterContext,
): Presentation {
  const { name, color } = getMood(content.mood);
  return {
    icon: 'pulse',
    color,
    title: t('checkIns.receivedNotification', { name: actor?.displayName }),
    body: t(`checkIns.moods.${name}`),
    openSubject: () => navigation.navigate('CheckInInbox'),
  };
}

export function presentCheckInReplied({ t, navigation, actor }: PresenterContext): Presentation {
  return {
    icon: 'chatbubble-ellipses',
    color: 'success',
    title: t('checkIns.repliedNotification', { name: actor?.displayName }),
    openSubject: () => navigation.navigate('CheckIn'),
  };
}

export function presentMembershipEnded(
  { gymName }: MembershipEndedContent,
  { t, navigation }: PresenterContext,
): Presentation {
  return {
    icon: 'exit',
    color: 'warning',
    title: t('roster.endedNotification', { gymName }),
    body: t('roster.endedNotificationBody'),
    openSubject: () => navigation.navigate('History'),
  };
}
