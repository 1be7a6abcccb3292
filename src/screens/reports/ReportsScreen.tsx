import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportResolution, ReportResponse } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { ConfirmSheet, EmptyState, QueryList } from '@/components/ui';
import { useReports, useResolveReport } from '@/queries/reports';
import { showToast } from '@/stores/toast';

import { ReportCard } from './ReportCard';

interface ReportSelection {
  report: ReportResponse;
  resolution: ReportResolution;
}

function ResolveSheet({
  report,
  resolution,
  onClose,
}: ReportSelection & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const resolveReport = useResolveReport();
  const isRemoval = resolution === 'remove';

  function handleResolved(): void {
    showToast(t(`reportQueue.${resolution}.done`));
    onClose();
  }

  return (
    <ConfirmSheet
      variant={isRemoval ? 'danger' : 'primary'}
      title={t(`reportQueue.${resolution}.title`)}
      message={
        isRemoval
          ? t(`reportQueue.remove.messages.${report.kind}`, { name: report.author?.displayName })
          : t('reportQueue.dismiss.message')
      }
      confirmLabel={t(`reportQueue.${resolution}.confirm`)}
      isBusy={resolveReport.isPending}
      error={resolveReport.error}
      onConfirm={() =>
        resolveReport.mutate(
          { path: { id: report.id }, body: { resolution } },
          { onSuccess: handleResolved },
        )
      }
      onClose={onClose}
    />
  );
}

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const reportsQuery = useReports();
  const [selection, setSelection] = useState<ReportSelection | null>(null);
  return (
    <Screen header={<StackHeader title={t('reportQueue.title')} />}>
      <QueryList
        query={reportsQuery}
        renderItem={(report) => (
          <ReportCard
            report={report}
            onResolve={(resolution) => setSelection({ report, resolution })}
          />
        )}
        emptyState={
          <EmptyState
            icon="shield-checkmark"
            title={t('reportQueue.emptyTitle')}
            message={t('reportQueue.emptyMessage')}
          />
        }
      />
      {selection && <ResolveSheet {...selection} onClose={() => setSelection(null)} />}
    </Screen>
  );
}
