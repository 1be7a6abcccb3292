import type { ConversationResponse, MessageResponse, PersonResponse } from '@/api/generated';

export const COACH: PersonResponse = {
  id: 'camille',
  displayName: 'Camille Roy',
  role: 'coach',
  belt: 'black',
  stripes: 1,
  photoId: null,
};

export function buildMessage(
  sequence: number,
  fields: Partial<MessageResponse> = {},
): MessageResponse {
  return {
    id: `message-${sequence}`,
    conversationId: 'team',
    sequence,
    revision: 0,
    sender: COACH,
    body: `Round ${sequence}`,
    replyTo: null,
    reactions: [],
    createdAt: '2027-01-13T22:00:00Z',
    ...fields,
  };
}

export const GROUP: ConversationResponse = {
  id: 'team',
  name: 'Competition team',
  peer: null,
  lastMessage: null,
  lastActivityAt: '2027-01-13T22:00:00Z',
  lastReadSequence: 0,
  unreadCount: 0,
  isMuted: false,
  canRemoveParticipants: false,
  sendRestriction: null,
};
