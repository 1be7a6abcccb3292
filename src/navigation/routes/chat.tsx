import type { PersonResponse } from '@/api/generated';
import { formOptions, Stack } from '@/navigation/Stack';
import { BlockedMembersScreen } from '@/screens/account/BlockedMembersScreen';
import { ConversationDetailScreen } from '@/screens/chat/ConversationDetailScreen';
import { ConversationScreen } from '@/screens/chat/ConversationScreen';
import { NewChatScreen } from '@/screens/chat/NewChatScreen';

export type ChatParams = {
  Conversation: { conversationId: string };
  ConversationDetail: { conversationId: string };
  /** `members` start selected. With a `name`, even one member makes a group. */
  NewChat: { members?: Pick<PersonResponse, 'id' | 'displayName'>[]; name?: string } | undefined;
  BlockedMembers: undefined;
};

export const chatRoutes = (
  <>
    <Stack.Screen name="Conversation" getComponent={() => ConversationScreen} />
    <Stack.Screen name="ConversationDetail" getComponent={() => ConversationDetailScreen} />
    <Stack.Screen name="NewChat" getComponent={() => NewChatScreen} options={formOptions} />
    <Stack.Screen name="BlockedMembers" getComponent={() => BlockedMembersScreen} />
  </>
);
