import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { PostResponse } from '@/api/generated';
import { CardSkeleton, QueryList } from '@/components/ui';
import type { ListQueryState } from '@/queries/types';

import { PostCard } from './PostCard';
import { usePostMenu } from './usePostMenu';

interface PostListProps {
  query: ListQueryState<PostResponse>;
  header: ReactNode;
  emptyState: ReactNode;
}

export function PostList(listProps: PostListProps): ReactNode {
  const { navigate } = useNavigation();
  const { openMenu, menuSheet } = usePostMenu();
  return (
    <>
      <QueryList
        compact
        {...listProps}
        skeleton={<CardSkeleton heights={[150, 260]} />}
        renderItem={(post) => (
          <PostCard
            post={post}
            onOpenMenu={openMenu}
            onOpenThread={() => navigate('Post', { postId: post.id, coachId: post.coachId })}
          />
        )}
      />
      {menuSheet}
    </>
  );
}
