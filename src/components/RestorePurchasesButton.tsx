import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useRestorePurchases } from '@/queries/subscriptions';
import { showToast } from '@/stores/toast';

import { Button, type ButtonProps } from './ui';

export function RestorePurchasesButton(
  buttonProps: Pick<ButtonProps, 'variant' | 'size' | 'icon'>,
): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const restorePurchases = useRestorePurchases();

  function handlePress(): void {
    restorePurchases.mutateAsync().then(
      (hasAccess) =>
        hasAccess
          ? showToast(t('upsell.restored'))
          : showToast(t('upsell.nothingToRestore'), 'danger'),
      (error: unknown) => showToast(getErrorMessage(error), 'danger'),
    );
  }

  return (
    <Button
      {...buttonProps}
      label={t('upsell.restore')}
      isBusy={restorePurchases.isPending}
      onPress={handlePress}
    />
  );
}
