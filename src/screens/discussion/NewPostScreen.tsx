import type { ReactNode } from 'react';

import { getPostKind } from '@/components/discussion/postKind';
import type { ScreenProps } from '@/navigation/types';

import { PostForm } from './PostForm';
import { usePostDraft } from './usePostDraft';

export function NewPostScreen({ route }: ScreenProps<'NewPost'>): ReactNode {
  const { coachId, categoryId, parentPostId } = route.params;
  const { values, updateValues, submitDraft, mutation } = usePostDraft(coachId, parentPostId);
  return (
    <PostForm
      kind={getPostKind({ parentPostId })}
      coachId={coachId}
      values={{ categoryId, ...values }}
      mutation={mutation}
      onChange={updateValues}
      onSubmit={submitDraft}
    />
  );
}
