import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostResponse } from '@/api/generated';
import { ReportSheet } from '@/components/ReportSheet';
import { ActionSheet, ConfirmSheet, type SheetAction } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { getFirstName } from '@/lib/text';
import { useBlockPostAuthor } from '@/queries/blocks';
import { useMe } from '@/queries/me';
import { useDeletePost, useSetPostFollowed, useSetPostPinned } from '@/queries/posts';
import { showToast } from '@/stores/toast';

import { getPostKind } from './postKind';

type SheetName = 'menu' | 'delete' | 'block' | 'report';

interface PostSheetProps {
  post: PostResponse;
  onClose: () => void;
}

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

function MenuSheet({
  post,
  onOpenSheet,
  onClose,
}: PostSheetProps & { onOpenSheet: (sheet: SheetName) => void }): ReactNode {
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

interface RemovalSheetProps extends PostSheetProps {
  onRemoved: () => void;
}

function DeleteSheet({ post, onRemoved, onClose }: RemovalSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = useMe().id === post.author.id;
  const kind = getPostKind(post);
  const deletePost = useDeletePost(() => {
    showToast(t(`discussion.${kind}.deleted`));
    onRemoved();
  });
  return (
    <ConfirmSheet
      title={
        isOwn
          ? t(`discussion.${kind}.deleteOwnTitle`)
          : t(`discussion.${kind}.deleteTitle`, { name: post.author.displayName })
      }
      message={t(`discussion.${kind}.deleteMessage`)}
      confirmLabel={t('common.delete')}
      isBusy={deletePost.isPending}
      error={deletePost.error}
      onConfirm={() => deletePost.mutate({ path: { id: post.id } })}
      onClose={onClose}
    />
  );
}

function BlockSheet({ post, onRemoved, onClose }: RemovalSheetProps): ReactNode {
  const { t } = useTranslation();
  const name = post.author.displayName;
  const blockAuthor = useBlockPostAuthor(() => {
    showToast(t('blocks.block.done', { name }));
    onRemoved();
  });
  return (
    <ConfirmSheet
      title={t('blocks.block.title', { name })}
      message={t('blocks.block.message')}
      confirmLabel={t('blocks.block.confirm')}
      isBusy={blockAuthor.isPending}
      error={blockAuthor.error}
      onConfirm={() => blockAuthor.mutate({ path: { id: post.id } })}
      onClose={onClose}
    />
  );
}

interface PostMenu {
  openMenu: (post: PostResponse) => void;
  /** Render it outside the list, whose rows are recycled and removed. */
  menuSheet: ReactNode;
}

/** With `rootPost`, the screen closes once a deletion or a block has removed that post. */
export function usePostMenu(rootPost?: PostResponse): PostMenu {
  const navigation = useNavigation();
  const [selection, setSelection] = useState<{ post: PostResponse; sheet: SheetName }>();

  function closeSheet(): void {
    setSelection(undefined);
  }

  function renderSheet(post: PostResponse, sheet: SheetName): ReactNode {
    switch (sheet) {
      case 'menu':
        return (
          <MenuSheet
            post={post}
            onOpenSheet={(nextSheet) => setSelection({ post, sheet: nextSheet })}
            onClose={closeSheet}
          />
        );
      case 'report':
        return <ReportSheet kind={getPostKind(post)} subjectId={post.id} onClose={closeSheet} />;
      case 'delete':
        return (
          <DeleteSheet
            post={post}
            onRemoved={post.id === rootPost?.id ? navigation.goBack : closeSheet}
            onClose={closeSheet}
          />
        );
      case 'block':
        return (
          <BlockSheet
            post={post}
            onRemoved={post.author.id === rootPost?.author.id ? navigation.goBack : closeSheet}
            onClose={closeSheet}
          />
        );
    }
  }

  return {
    openMenu: (post) => setSelection({ post, sheet: 'menu' }),
    menuSheet: selection && renderSheet(selection.post, selection.sheet),
  };
}
