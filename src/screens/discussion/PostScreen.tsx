import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { parseApiError } from '@/api/ApiError';
import type { PostResponse } from '@/api/generated';
import { PostCard } from '@/components/discussion/PostCard';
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
  QueryView,
  ScrollContent,
  SectionHeader,
  StaleDataNotice,
  Text,
} from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { usePost, useReplies } from '@/queries/posts';
import type { ListQueryState } from '@/queries/types';

import { ReplyComposer } from './ReplyComposer';

interface ThreadProps {
  rootPost: PostResponse;
  repliesQuery: ListQueryState<PostResponse>;
  header: ReactNode;
}

function Thread({ rootPost, repliesQuery, header }: ThreadProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [seekRequest, setSeekRequest] = useState<SeekRequest & { postId: string }>();
  const { openMenu, menuSheet } = usePostMenu(rootPost);
  const count = rootPost.replyCount;

  function seekVideo(postId: string, positionSec: number): void {
    setSeekRequest({ postId, positionSec });
    if (postId === rootPost.id) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  /** A timecode refers to the post's own video, or without one to the root post's. */
  function renderPost(post: PostResponse): ReactNode {
    const { id: videoPostId, media } = post.media ? post : rootPost;
    return (
      <PostCard
        key={post.id}
        post={post}
        onOpenMenu={openMenu}
        seekRequest={seekRequest?.postId === post.id ? seekRequest : undefined}
        timecodeTarget={{
          durationSec: media?.durationSec ?? 0,
          onSeek: (positionSec) => seekVideo(videoPostId, positionSec),
        }}
      />
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <ReplyComposer
          post={rootPost}
          onPosted={() => requestAnimationFrame(() => scrollRef.current?.scrollToEnd())}
        />
      }
    >
      <ScrollContent ref={scrollRef}>
        {repliesQuery.data && <StaleDataNotice query={repliesQuery} />}
        {renderPost(rootPost)}
        <SectionHeader
          title={count > 0 ? t('discussion.replyCount', { count }) : t('discussion.replies')}
        />
        <LoadMoreButton query={repliesQuery} label={t('discussion.earlierReplies')} />
        <QueryView compact query={repliesQuery} skeleton={<CardSkeleton heights={[120, 120]} />}>
          {(replies) =>
            replies.length > 0 ? (
              replies.map(renderPost)
            ) : (
              <EmptyState
                compact
                icon="chatbubble-outline"
                title={t('discussion.noRepliesTitle')}
                message={t('discussion.noRepliesMessage')}
              />
            )
          }
        </QueryView>
        {rootPost.media && (
          <Text variant="secondary" color="muted" align="center">
            {t('discussion.timecodeHint')}
          </Text>
        )}
      </ScrollContent>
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
