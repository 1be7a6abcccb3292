import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListQueryState } from '@/queries/types';

import { Button } from './Button';

function loadNextPage(query: ListQueryState<unknown>): void {
  void query.fetchNextPage?.({ cancelRefetch: false });
}

/** A list reports its end again after each render, so only the button retries a failed page. */
export function handleEndReached(query: ListQueryState<unknown>): void {
  if (query.hasNextPage && !query.error) {
    loadNextPage(query);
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
