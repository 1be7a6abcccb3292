import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostResponse } from '@/api/generated';
import { getPostKind } from '@/components/discussion/postKind';
import { QueryScreen } from '@/components/QueryScreen';
import { StackHeader } from '@/components/StackHeader';
import type { ScreenProps } from '@/navigation/types';
import { usePost, useUpdatePost } from '@/queries/posts';

import { PostForm } from './PostForm';
import type { PostValues } from './usePostDraft';

function EditPostForm({ post }: { post: PostResponse }): ReactNode {
  const { id, coachId, body, mentions, category } = post;
  const updatePost = useUpdatePost();
  const [changes, setChanges] = useState<Partial<PostValues>>({});
  const values = { body, mentions, categoryId: category?.id, ...changes };
  return (
    <PostForm
      kind={getPostKind(post)}
      coachId={coachId}
      editedPost={post}
      values={values}
      isDirty={values.body !== body || values.categoryId !== category?.id}
      mutation={updatePost}
      onChange={(nextChanges) => setChanges({ ...changes, ...nextChanges })}
      onSubmit={(request) => updatePost.mutate({ path: { id }, body: request })}
    />
  );
}

export function EditPostScreen({ route }: ScreenProps<'EditPost'>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen
      query={usePost(route.params.postId)}
      fallbackHeader={<StackHeader isForm title={t('common.edit')} />}
    >
      {(post) => <EditPostForm post={post} />}
    </QueryScreen>
  );
}
