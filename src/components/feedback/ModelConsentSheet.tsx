import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListCard, ListRow } from '@/components/ui';
import { useSetModelConsent } from '@/queries/modelAccess';

interface ModelConsentSheetProps {
  onConsent: () => void;
  onClose: () => void;
}

export function ModelConsentSheet({ onConsent, onClose }: ModelConsentSheetProps): ReactNode {
  const { t } = useTranslation();
  const setConsent = useSetModelConsent();
  return (
    <ConfirmSheet
      variant="primary"
      title={t('consent.title')}
      message={t('consent.message')}
      confirmLabel={t('consent.agree')}
      cancelLabel={t('consent.decline')}
      isBusy={setConsent.isPending}
      error={setConsent.error}
      onConfirm={() =>
        setConsent.mutate({ body: { hasConsented: true } }, { onSuccess: onConsent })
      }
      onClose={onClose}
    >
      <ListCard>
        <ListRow
          icon="cloud-upload-outline"
          title={t('consent.sentTitle')}
          subtitle={t('consent.sent')}
        />
        <ListRow
          icon="lock-closed-outline"
          title={t('consent.neverSentTitle')}
          subtitle={t('consent.neverSent')}
        />
      </ListCard>
    </ConfirmSheet>
  );
}
