import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListQueryState } from '@/queries/types';

import { Button } from './Button';

async function loadNextPage(query: ListQueryState<unknown>): Promise<void> {
  const result = await query.fetchNextPage?.({ cancelRefetch: false });
  // A concurrent refetch replaces the request and adds no page, and FlatList reports its end once.
  if (result && !result.error && result.data?.length === query.data?.length) {
    await query.fetchNextPage?.({ cancelRefetch: false });
  }
}

/** A list reports its end again after each render, so only the button retries a failed page. */
export function handleEndReached(query: ListQueryState<unknown>): void {
  if (query.hasNextPage && !query.error) {
    void loadNextPage(query);
  }
}

interface LoadMoreButtonProps {
  query: ListQueryState<unknown>;
  label?: string;
}

/** Ends a paged list. Renders nothing after the last page. */
export function LoadMoreButton({ query, label }: LoadMoreButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    query.hasNextPage && (
      <Button
        variant="text"
        size="small"
        label={label ?? t('common.showMore')}
        isBusy={query.isFetching}
        disabled={query.isPaused}
        onPress={() => loadNextPage(query)}
      />
    )
  );
}
