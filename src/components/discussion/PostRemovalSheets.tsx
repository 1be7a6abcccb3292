import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostResponse } from '@/api/generated';
import { ConfirmSheet } from '@/components/ui';
import { useBlockPostAuthor } from '@/queries/blocks';
import { useMe } from '@/queries/me';
import { useDeletePost } from '@/queries/posts';
import { showToast } from '@/stores/toast';

import { getPostKind } from './postKind';

interface RemovalSheetProps {
  post: PostResponse;
  onRemoved: () => void;
  onClose: () => void;
}

export function DeletePostSheet({ post, onRemoved, onClose }: RemovalSheetProps): ReactNode {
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

export function BlockAuthorSheet({ post, onRemoved, onClose }: RemovalSheetProps): ReactNode {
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
