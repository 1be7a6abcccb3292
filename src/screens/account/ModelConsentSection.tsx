import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModelConsentSheet } from '@/components/feedback/ModelConsentSheet';
import { ErrorNotice, ListCard, SectionHeader, SwitchRow } from '@/components/ui';
import { useModelAccess, useSetModelConsent } from '@/queries/modelAccess';

export function ModelConsentSection(): ReactNode {
  const { t } = useTranslation();
  const access = useModelAccess().data;
  const setConsent = useSetModelConsent();
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  if (!access?.isConfigured && !access?.hasConsented) {
    return null;
  }
  return (
    <>
      <SectionHeader variant="label" title={t('tabs.assistant')} />
      <ListCard>
        <SwitchRow
          icon="sparkles-outline"
          title={t('consent.setting')}
          subtitle={t('consent.settingHint')}
          value={access.hasConsented}
          disabled={setConsent.isPending}
          onChange={(isOn) =>
            isOn ? setIsAskingConsent(true) : setConsent.mutate({ body: { hasConsented: false } })
          }
        />
      </ListCard>
      <ErrorNotice error={setConsent.error} />
      {isAskingConsent && (
        <ModelConsentSheet
          onConsent={() => setIsAskingConsent(false)}
          onClose={() => setIsAskingConsent(false)}
        />
      )}
    </>
  );
}
