import type { TFunction } from 'i18next';

import type { ConversationResponse } from '@/api/generated';

export function getConversationTitle({ peer, name }: ConversationResponse, t: TFunction): string {
  return peer?.displayName ?? name ?? t('chat.untitledGroup');
}
