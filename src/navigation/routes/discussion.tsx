import { formOptions, playerOptions, Stack } from '@/navigation/Stack';
import { EditPostScreen } from '@/screens/discussion/EditPostScreen';
import { NewPostScreen } from '@/screens/discussion/NewPostScreen';
import { PostScreen } from '@/screens/discussion/PostScreen';
import { PostSearchScreen } from '@/screens/discussion/PostSearchScreen';

export type DiscussionParams = {
  /** `coachId` lets the screen show the upsell if access has ended. */
  Post: { postId: string; coachId: string };
  /** With `parentPostId`, the form writes a reply. */
  NewPost: { coachId: string; categoryId?: string; parentPostId?: string };
  EditPost: { postId: string };
  PostSearch: { coachId: string };
};

export const discussionRoutes = (
  <>
    <Stack.Screen name="Post" getComponent={() => PostScreen} options={playerOptions} />
    <Stack.Screen name="NewPost" getComponent={() => NewPostScreen} options={formOptions} />
    <Stack.Screen name="EditPost" getComponent={() => EditPostScreen} options={formOptions} />
    <Stack.Screen name="PostSearch" getComponent={() => PostSearchScreen} options={playerOptions} />
  </>
);
