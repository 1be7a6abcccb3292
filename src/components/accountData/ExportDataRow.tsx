import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useOutboxEntries } from '@/outbox/OutboxContext';
import { useExportData } from '@/queries/accountData';
import { showToast } from '@/stores/toast';
import { colors } from '@/theme';

export function ExportDataRow(): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const exportData = useExportData();
  const unsyncedCount = useOutboxEntries().length;
  return (
    <ListRow
      icon="share-outline"
      title={t('accountData.export')}
      subtitle={
        unsyncedCount > 0
          ? t('accountData.exportUnsynced', { count: unsyncedCount })
          : t('accountData.exportHint')
      }
      subtitleColor={unsyncedCount > 0 ? 'warning' : 'muted'}
      trailing={
        exportData.isPending && (
          <ActivityIndicator aria-label={t('accountData.exporting')} color={colors.accent} />
        )
      }
      disabled={exportData.isPending}
      onPress={() =>
        exportData.mutate(undefined, {
          onError: (error) => showToast(getErrorMessage(error), 'danger'),
        })
      }
    />
  );
}
