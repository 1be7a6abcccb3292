import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { System } from '@/api/generated';
import { TrainingLogCard } from '@/components/TrainingLogCard';
import { EmptyState, QueryList, SearchField, SectionHeader } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '@/lib/dates';
import { matchesSearch } from '@/lib/text';
import type { TrainingLog } from '@/outbox/logPreview';
import { useTrainingLogs } from '@/queries/trainingLogs';

export function HistoryList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const weekStart = getWeekStart(useToday());
  const [search, setSearch] = useState('');
  const searchSystems = Object.values(System).filter((system) =>
    matchesSearch(t(`systems.${system}`), search),
  );
  const logsQuery = useTrainingLogs(search ? { search, searchSystems } : undefined);

  function getSectionTitle({ date }: TrainingLog): string {
    if (date >= weekStart) {
      return t('format.thisWeek');
    }
    return date >= addDays(weekStart, -DAYS_PER_WEEK)
      ? t('format.lastWeek')
      : formatter.formatDate(date, 'monthYear');
  }

  return (
    <QueryList
      query={logsQuery}
      header={<SearchField label={t('history.search')} onSearch={setSearch} />}
      renderItem={(log, previousLog) => (
        <>
          {(!previousLog || getSectionTitle(previousLog) !== getSectionTitle(log)) && (
            <SectionHeader variant="label" title={getSectionTitle(log)} />
          )}
          <TrainingLogCard log={log} />
        </>
      )}
      emptyState={
        search ? (
          <EmptyState
            icon="search"
            title={t('common.noResults', { search })}
            message={t('history.noResultsMessage')}
          />
        ) : (
          <EmptyState
            icon="journal"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={{
              label: t('history.addSession'),
              icon: 'add',
              onPress: () => navigation.navigate('SessionLog'),
            }}
          />
        )
      }
    />
  );
}
