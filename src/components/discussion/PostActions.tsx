import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PostResponse } from '@/api/generated';
import { Badge, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSetPostLiked } from '@/queries/posts';
import { showToast } from '@/stores/toast';
import { sizes, spacing } from '@/theme';

/** Shows a tap at once, and reverts if the request fails. */
function LikeButton({ post }: { post: PostResponse }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const setLiked = useSetPostLiked();
  const isLiked = setLiked.isPending ? setLiked.variables.body.isEnabled : post.isLiked;
  const count = post.likeCount - Number(post.isLiked) + Number(isLiked);
  const color = isLiked ? 'danger' : 'muted';

  function toggleLike(): void {
    setLiked.mutate(
      { path: { id: post.id }, body: { isEnabled: !isLiked } },
      { onError: (error) => showToast(getErrorMessage(error), 'danger') },
    );
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isLiked}
      aria-label={`${t('discussion.like')}, ${t('discussion.likeCount', { count })}`}
      onPress={toggleLike}
      style={styles.action}
    >
      <Icon name={isLiked ? 'heart' : 'heart-outline'} color={color} />
      {count > 0 && (
        <Text variant="secondary" color={color}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

interface PostActionsProps {
  post: PostResponse;
  onOpenThread?: () => void;
}

export function PostActions({ post, onOpenThread }: PostActionsProps): ReactNode {
  const { t } = useTranslation();
  const count = post.replyCount;
  return (
    <Row align="flex-start" style={styles.bar}>
      <Row flex wrap style={styles.details}>
        {onOpenThread && (
          <Touchable onPress={onOpenThread} style={styles.action}>
            <Icon name="chatbubble-outline" size={18} color="muted" />
            <Text variant="secondary" color="muted">
              {count > 0 ? t('discussion.replyCount', { count }) : t('discussion.reply.new')}
            </Text>
          </Touchable>
        )}
        {post.hasCoachReply && (
          <Column style={styles.badge}>
            <Badge color="success" label={t('discussion.coachReplied')} />
          </Column>
        )}
        {post.isPinned && (
          <Column style={styles.badge}>
            <Badge color="xp" icon="pin" label={t('discussion.pinned')} />
          </Column>
        )}
      </Row>
      <LikeButton key={post.id} post={post} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -spacing.sm },
  details: { rowGap: spacing.none },
  badge: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
});
