import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalDocument } from './LegalDocument';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const sections = t('privacy.sections', { returnObjects: true });
  return (
    <LegalDocument
      title={t('privacy.title')}
      headline={t('privacy.headline')}
      summary={t('privacy.summary')}
      sections={[
        { icon: 'server', ...sections.stored },
        { icon: 'lock-closed', ...sections.onlyYou },
        { icon: 'school', ...sections.coach },
        { icon: 'people', ...sections.members },
        { icon: 'heart', ...sections.children },
        { icon: 'sparkles', ...sections.assistant },
        { icon: 'construct', ...sections.services },
        { icon: 'options', ...sections.choices },
      ]}
    />
  );
}
