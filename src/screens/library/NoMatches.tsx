import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function NoMatches({ search }: { search: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={search ? t('common.noResults', { search }) : t('library.noMatchesTitle')}
      message={t('library.noMatchesMessage')}
    />
  );
}
