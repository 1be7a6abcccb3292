import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseApiError } from '@/api/ApiError';
import type { PostResponse } from '@/api/generated';
import type { TimecodeTarget } from '@/components/discussion/PostBody';
import { PostCard, type PostCardProps } from '@/components/discussion/PostCard';
import { usePostMenu } from '@/components/discussion/usePostMenu';
import { EndedAccess } from '@/components/EndedAccess';
import { KeyboardSpacer } from '@/components/KeyboardSpacer';
import type { SeekRequest } from '@/components/player/InlineVideo';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  CardSkeleton,
  EmptyState,
  LoadMoreButton,
  QueryList,
  SectionHeader,
  Text,
} from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { usePost, useReplies } from '@/queries/posts';
import type { ListQueryState } from '@/queries/types';

import { ReplyComposer } from './ReplyComposer';

interface VideoSeekProps {
  seekRequest: SeekRequest | undefined;
  timecodeTarget: TimecodeTarget;
}

/** Returns the props of a PostCard that make its timecodes play the video of `post`. */
function useVideoSeek(post: PostResponse): VideoSeekProps {
  const [seekRequest, setSeekRequest] = useState<SeekRequest>();
  return {
    seekRequest,
    timecodeTarget: {
      durationSec: post.media?.durationSec ?? 0,
      onSeek: (positionSec) => setSeekRequest({ positionSec }),
    },
  };
}

function VideoReplyCard(cardProps: PostCardProps): ReactNode {
  const seekProps = useVideoSeek(cardProps.post);
  return <PostCard {...cardProps} {...seekProps} />;
}

interface ThreadProps {
  rootPost: PostResponse;
  repliesQuery: ListQueryState<PostResponse>;
  header: ReactNode;
}

function Thread({ rootPost, repliesQuery, header }: ThreadProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<PostResponse>>(null);
  const rootSeekProps = useVideoSeek(rootPost);
  const { openMenu, menuSheet } = usePostMenu(rootPost);
  const count = rootPost.replyCount;

  function seekRootVideo(positionSec: number): void {
    rootSeekProps.timecodeTarget.onSeek(positionSec);
    listRef.current?.scrollToTop({ animated: true });
  }

  /** A timecode refers to the reply's own video, or without one to the root post's. */
  function renderReply(reply: PostResponse): ReactNode {
    return reply.media ? (
      <VideoReplyCard key={reply.id} post={reply} onOpenMenu={openMenu} />
    ) : (
      <PostCard
        post={reply}
        onOpenMenu={openMenu}
        timecodeTarget={{ ...rootSeekProps.timecodeTarget, onSeek: seekRootVideo }}
      />
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <ReplyComposer
          post={rootPost}
          onPosted={() =>
            requestAnimationFrame(() => listRef.current?.scrollToEnd({ animated: true }))
          }
        />
      }
    >
      <QueryList
        ref={listRef}
        // The next page holds earlier replies, so it loads from the header instead of at the end.
        query={{ ...repliesQuery, hasNextPage: false }}
        header={
          <>
            <PostCard post={rootPost} onOpenMenu={openMenu} {...rootSeekProps} />
            <SectionHeader
              title={count > 0 ? t('discussion.replyCount', { count }) : t('discussion.replies')}
            />
            <LoadMoreButton query={repliesQuery} label={t('discussion.earlierReplies')} />
          </>
        }
        renderItem={renderReply}
        compact
        skeleton={<CardSkeleton heights={[120, 120]} />}
        emptyState={
          <EmptyState
            compact
            icon="chatbubble-outline"
            title={t('discussion.noRepliesTitle')}
            message={t('discussion.noRepliesMessage')}
          />
        }
        footer={
          rootPost.media && (
            <Text variant="secondary" color="muted" align="center">
              {t('discussion.timecodeHint')}
            </Text>
          )
        }
      />
      <KeyboardSpacer />
      {menuSheet}
    </Screen>
  );
}

export function PostScreen({ route }: ScreenProps<'Post'>): ReactNode {
  const { postId, coachId } = route.params;
  const { t } = useTranslation();
  const postQuery = usePost(postId);
  const repliesQuery = useReplies(postId);
  const header = <StackHeader title={t('discussion.title')} />;

  if (parseApiError(postQuery.error).code === 'subscription_required') {
    return (
      <Screen header={header}>
        <EndedAccess coachId={coachId} />
      </Screen>
    );
  }
  return (
    <QueryScreen query={postQuery} fallbackHeader={header}>
      {(post) => (
        <Thread key={post.id} rootPost={post} repliesQuery={repliesQuery} header={header} />
      )}
    </QueryScreen>
  );
}
