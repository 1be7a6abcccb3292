import type { ReactNode } from 'react';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useOpenDirectConversation } from '@/queries/conversations';
import { showToast } from '@/stores/toast';

import { IconButton } from './ui';

/** Opens the direct conversation with `memberId`. */
export function MessageButton({ memberId, label }: { memberId: string; label: string }): ReactNode {
  const getErrorMessage = useErrorMessage();
  const openConversation = useOpenDirectConversation();
  return (
    <IconButton
      icon="chatbubble-outline"
      label={label}
      disabled={openConversation.isPending}
      onPress={() =>
        openConversation.mutate(memberId, {
          onError: (error) => showToast(getErrorMessage(error), 'danger'),
        })
      }
    />
  );
}
