import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isTransientError, parseApiError } from '@/api/ApiError';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { QueryState } from '@/queries/types';

import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { ListSkeleton } from './Skeleton';

/** Hides cached data that the server now refuses, and a placeholder that cannot be replaced. */
export function getDisplayableData<Data>(query: QueryState<Data>): Data | undefined {
  const isRefused = query.error !== null && !isTransientError(query.error);
  return isRefused || (query.isPlaceholderData && query.isPaused) ? undefined : query.data;
}

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
  /** Uses small cards for the offline and error states. */
  compact?: boolean;
}

/** The offline, error or loading state of a query that has no data to show. */
export function QueryFallback({
  query,
  skeleton = <ListSkeleton />,
  compact,
}: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (query.isPaused) {
    return (
      <EmptyState
        compact={compact}
        icon="cloud-offline"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (parseApiError(query.error).code === 'not_found') {
    return (
      <EmptyState
        compact={compact}
        icon="eye-off"
        title={t('common.notFoundTitle')}
        message={getErrorMessage(query.error)}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        compact={compact}
        icon="alert-circle"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{
          label: t('common.tryAgain'),
          isBusy: query.isFetching,
          onPress: () => query.refetch(),
        }}
      />
    );
  }
  return skeleton;
}

/** Shown above cached data whose refresh failed. */
export function StaleDataNotice({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    query.error &&
    !query.isPaused && (
      <Notice
        tone="warning"
        message={t('common.refreshFailed')}
        action={{ label: t('common.tryAgain'), onPress: () => query.refetch() }}
      />
    )
  );
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, offline or error state. */
export function QueryView<Data>({ children, ...fallbackProps }: QueryViewProps<Data>): ReactNode {
  const data = getDisplayableData(fallbackProps.query);
  if (data === undefined) {
    return <QueryFallback {...fallbackProps} />;
  }
  return (
    <>
      {!fallbackProps.compact && <StaleDataNotice query={fallbackProps.query} />}
      {children(data)}
    </>
  );
}
