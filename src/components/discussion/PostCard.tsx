import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostResponse } from '@/api/generated';
import { AuthorRow } from '@/components/AuthorRow';
import { InlineClip, type SeekRequest } from '@/components/player/InlineVideo';
import { Card } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { fetchPostStream } from '@/queries/posts';

import { PostActions } from './PostActions';
import { PostBody, type TimecodeTarget } from './PostBody';
import { getPostKind } from './postKind';

const PREVIEW_LINE_COUNT = 8;

export interface PostCardProps {
  post: PostResponse;
  onOpenMenu: (post: PostResponse) => void;
  /** Set in a list, where the card is a preview of its thread. */
  onOpenThread?: () => void;
  timecodeTarget?: TimecodeTarget;
  seekRequest?: SeekRequest;
}

export function PostCard({
  post,
  onOpenMenu,
  onOpenThread,
  timecodeTarget,
  seekRequest,
}: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { id, author, media } = post;
  const isCoach = author.id === post.coachId;
  const label = t(`discussion.${getPostKind(post)}.label`, { name: author.displayName });
  const details = [
    post.category?.name,
    formatter.formatTimeAgo(post.createdAt, now),
    post.editedAt && t('discussion.edited'),
  ];
  return (
    <Card gap="sm" highlighted={post.parentPostId ? isCoach : post.isPinned}>
      <AuthorRow
        author={author}
        isCoach={isCoach}
        subtitle={details.filter(Boolean).join(' · ')}
        subjectLabel={label}
        onOpenMenu={() => onOpenMenu(post)}
      />
      <PostBody
        post={post}
        timecodeTarget={timecodeTarget}
        maxLineCount={onOpenThread && PREVIEW_LINE_COUNT}
        onPress={onOpenThread}
      />
      {media && (
        <InlineClip
          media={media}
          title={label}
          loadStream={() => fetchPostStream(id)}
          seekRequest={seekRequest}
        />
      )}
      <PostActions post={post} onOpenThread={onOpenThread} />
    </Card>
  );
}
