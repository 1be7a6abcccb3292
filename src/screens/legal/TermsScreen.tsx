import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalDocument } from './LegalDocument';

export function TermsScreen(): ReactNode {
  const { t } = useTranslation();
  const sections = t('terms.sections', { returnObjects: true });
  return (
    <LegalDocument
      title={t('terms.title')}
      headline={t('terms.headline')}
      summary={t('terms.summary')}
      sections={[
        { icon: 'person', ...sections.account },
        { icon: 'hand-left', ...sections.conduct },
        { icon: 'videocam', ...sections.content },
        { icon: 'medkit', ...sections.safety },
        { icon: 'card', ...sections.subscriptions },
        { icon: 'business', ...sections.gym },
        { icon: 'exit', ...sections.ending },
      ]}
    />
  );
}
