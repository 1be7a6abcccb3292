import type { ChallengeEntryRemovedContent, ChallengePostedContent } from '@/api/generated';

import type { Presentation, PresenterContext } from './presentation';

export function presentChallengePosted(
  content: ChallengePostedContent,
  { t, navigation }: PresenterContext,
): Presentation {
  return {
    icon: 'flag',
    color: 'xp',
    title: t('challenges.postedNotification'),
    body: content.title,
    openSubject: () => navigation.navigate('Challenge', { challengeId: content.challengeId }),
  };
}

export function presentChallengeEntryRemoved(
  content: ChallengeEntryRemovedContent,
  { t, navigation }: PresenterContext,
): Presentation {
  return {
    icon: 'flag',
    color: 'danger',
    title: t('challenges.entryRemovedNotification'),
    body: content.title,
    openSubject: () => navigation.navigate('Challenge', { challengeId: content.challengeId }),
  };
}
