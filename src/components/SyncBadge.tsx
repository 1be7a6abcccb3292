import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SyncState } from '@/outbox/types';

import { Badge } from './ui';

/** Marks a record that is still in the outbox. Renders nothing once it has synced. */
export function SyncBadge({ syncStatus }: Pick<SyncState, 'syncStatus'>): ReactNode {
  const { t } = useTranslation();
  if (syncStatus === 'rejected') {
    return <Badge color="danger" icon="alert-circle" label={t('sync.rejected')} />;
  }
  return syncStatus && <Badge color="muted" icon="cloud-offline" label={t('sync.pending')} />;
}
