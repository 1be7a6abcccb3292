import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModelConsentSheet } from '@/components/feedback/ModelConsentSheet';
import { SwitchRow } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSetModelConsent } from '@/queries/modelAccess';
import { showToast } from '@/stores/toast';

export function ModelConsentRow({ hasConsented }: { hasConsented: boolean }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const setConsent = useSetModelConsent();
  const [isAskingConsent, setIsAskingConsent] = useState(false);

  function withdrawConsent(): void {
    setConsent.mutate(
      { body: { hasConsented: false } },
      { onError: (error) => showToast(getErrorMessage(error), 'danger') },
    );
  }

  return (
    <>
      <SwitchRow
        icon="sparkles-outline"
        title={t('consent.setting')}
        subtitle={t('consent.settingHint')}
        value={hasConsented}
        disabled={setConsent.isPending}
        onChange={(isOn) => (isOn ? setIsAskingConsent(true) : withdrawConsent())}
      />
      {isAskingConsent && (
        <ModelConsentSheet
          onConsent={() => setIsAskingConsent(false)}
          onClose={() => setIsAskingConsent(false)}
        />
      )}
    </>
  );
}
