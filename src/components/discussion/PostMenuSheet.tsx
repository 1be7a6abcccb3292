import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostResponse } from '@/api/generated';
import { ActionSheet, type SheetAction } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { getFirstName } from '@/lib/text';
import { useMe } from '@/queries/me';
import { useSetPostFollowed, useSetPostPinned } from '@/queries/posts';
import { showToast } from '@/stores/toast';

import { getPostKind } from './postKind';

export type PostSheetName = 'menu' | 'delete' | 'block' | 'report';

function useThreadActions(post: PostResponse): (SheetAction | false)[] {
  const { id, isFollowed, isPinned } = post;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isCoach = useMe().id === post.coachId;
  const setFollowed = useSetPostFollowed();
  const setPinned = useSetPostPinned();

  // The sheet closes first, and the callbacks of `mutate` do not run after an unmount.
  function saveFlag(
    mutation: typeof setFollowed | typeof setPinned,
    isEnabled: boolean,
    message: string,
  ): void {
    mutation.mutateAsync({ path: { id }, body: { isEnabled } }).then(
      () => showToast(message),
      (error: unknown) => showToast(getErrorMessage(error), 'danger'),
    );
  }

  if (post.parentPostId) {
    return [];
  }
  return [
    isCoach && {
      icon: 'pin-outline',
      label: isPinned ? t('discussion.unpin') : t('discussion.pin'),
      onPress: () =>
        saveFlag(
          setPinned,
          !isPinned,
          isPinned ? t('discussion.unpinned') : t('discussion.pinned'),
        ),
    },
    {
      icon: isFollowed ? 'notifications-off-outline' : 'notifications-outline',
      label: isFollowed ? t('discussion.unfollow') : t('discussion.follow'),
      onPress: () =>
        saveFlag(
          setFollowed,
          !isFollowed,
          isFollowed ? t('discussion.unfollowed') : t('discussion.followed'),
        ),
    },
  ];
}

interface PostMenuSheetProps {
  post: PostResponse;
  onOpenSheet: (sheet: PostSheetName) => void;
  onClose: () => void;
}

export function PostMenuSheet({ post, onOpenSheet, onClose }: PostMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const userId = useMe().id;
  const threadActions = useThreadActions(post);
  const kind = getPostKind(post);
  const isOwn = post.author.id === userId;
  const name = post.author.displayName;
  return (
    <ActionSheet
      title={t(`discussion.${kind}.label`, { name })}
      onClose={onClose}
      actions={[
        isOwn && {
          icon: 'create-outline',
          label: t(`discussion.${kind}.edit`),
          onPress: () => navigate('EditPost', { postId: post.id }),
        },
        ...threadActions,
        (isOwn || post.coachId === userId) && {
          icon: 'trash-outline',
          label: t(`discussion.${kind}.delete`),
          isDestructive: true,
          onPress: () => onOpenSheet('delete'),
        },
        !isOwn && {
          icon: 'flag-outline',
          label: t(`report.actions.${kind}`),
          onPress: () => onOpenSheet('report'),
        },
        !isOwn && {
          icon: 'ban-outline',
          label: t('blocks.block.action', { name: getFirstName(name) }),
          isDestructive: true,
          onPress: () => onOpenSheet('block'),
        },
      ]}
    />
  );
}
