import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconButton } from '@/components/ui';
import { useClearAssistantExchanges } from '@/queries/assistant';

export function ClearConversationButton(): ReactNode {
  const { t } = useTranslation();
  const clearExchanges = useClearAssistantExchanges();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        size={22}
        color="muted"
        label={t('assistant.clear')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('assistant.clearTitle')}
          message={t('assistant.clearMessage')}
          confirmLabel={t('assistant.clear')}
          isBusy={clearExchanges.isPending}
          error={clearExchanges.error}
          onConfirm={() => clearExchanges.mutate({}, { onSuccess: () => setIsConfirming(false) })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
