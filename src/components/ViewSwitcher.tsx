import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveView } from '@/hooks/useActiveView';

import { SegmentedControl } from './ui';

/** Renders nothing for a user who has one view. */
export function ViewSwitcher(): ReactNode {
  const { t } = useTranslation();
  const { activeView, availableViews, switchView } = useActiveView();
  return (
    availableViews.length > 1 && (
      <SegmentedControl
        label={t('account.view')}
        options={availableViews}
        getOptionLabel={(view) => t(`views.${view}`)}
        value={activeView}
        onChange={switchView}
      />
    )
  );
}
