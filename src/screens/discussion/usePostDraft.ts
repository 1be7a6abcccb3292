import type { MentionResponse, PostRequest } from '@/api/generated';
import { createId } from '@/lib/ids';
import { useMe } from '@/queries/me';
import { useCreatePost } from '@/queries/posts';
import { defineAccountValue } from '@/stores/accountValues';

export interface PostValues {
  body: string;
  mentions: MentionResponse[];
  categoryId?: string;
}

/** A retry after a lost response, or after a restart, repeats `id` and so posts once. */
type StoredDraft = PostValues & { id: string };

const EMPTY_VALUES: PostValues = { body: '', mentions: [] };

export function buildPostRequest(
  { body, mentions, categoryId }: PostValues,
  mediaId?: string,
): PostRequest {
  return { body, categoryId, mediaId, mentionedUserIds: mentions.map(({ id }) => id) };
}

interface PostDraft {
  values: PostValues;
  updateValues: (changes: Partial<PostValues>) => void;
  submitDraft: (request: PostRequest, onPosted?: () => void) => void;
  mutation: ReturnType<typeof useCreatePost>;
}

/** The unsent post of a classroom, or the unsent reply to `parentPostId`, kept on the device. */
export function usePostDraft(coachId: string, parentPostId: string | undefined): PostDraft {
  const userId = useMe().id;
  const store = defineAccountValue<StoredDraft>(`postDraft:${parentPostId ?? coachId}`);
  const mutation = useCreatePost(removeSentText);

  /** Text that was typed after `sentText` while it was sending becomes the next draft. */
  function removeSentText(sentText: string): void {
    const { body, mentions } = store.getValue(userId) ?? EMPTY_VALUES;
    const unsentText = body.startsWith(sentText) ? body.slice(sentText.length).trimStart() : '';
    store.setValue(userId, unsentText ? { id: createId(), body: unsentText, mentions } : undefined);
  }

  function storeDraft(changes: Partial<PostValues> = {}): StoredDraft {
    const draft = {
      ...(store.getValue(userId) ?? { ...EMPTY_VALUES, id: createId() }),
      ...changes,
    };
    store.setValue(userId, draft);
    return draft;
  }

  return {
    mutation,
    values: store.useValue(userId) ?? EMPTY_VALUES,
    updateValues: storeDraft,
    submitDraft: (request, onPosted) => {
      const { id } = storeDraft();
      mutation.mutate(
        { path: { coachId }, body: { ...request, id, parentPostId } },
        { onSuccess: onPosted },
      );
    },
  };
}
