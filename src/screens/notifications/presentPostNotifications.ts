import type { PostMentionedContent, PostRepliedContent } from '@/api/generated';

import type { Presentation, PresenterContext } from './presentation';

export function presentPostMentioned(
  { coachId, postId }: PostMentionedContent,
  { t, navigation, actor }: PresenterContext,
): Presentation {
  return {
    icon: 'at',
    title: t('discussion.mentionedNotification', { name: actor?.displayName }),
    openSubject: () => navigation.navigate('Post', { coachId, postId }),
  };
}

export function presentPostReplied(
  { coachId, postId }: PostRepliedContent,
  { t, navigation, actor }: PresenterContext,
): Presentation {
  return {
    icon: 'chatbubble',
    title: t('discussion.repliedNotification', { name: actor?.displayName }),
    openSubject: () => navigation.navigate('Post', { coachId, postId }),
  };
}
