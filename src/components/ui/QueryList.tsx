import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { ListQueryState } from '@/queries/types';
import { spacing } from '@/theme';

import { LoadMoreButton, loadNextPage } from './LoadMoreButton';
import { getDisplayableData, QueryFallback, StaleDataNotice } from './QueryView';
import { useContentPadding } from './ScrollContent';

interface QueryListProps<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'onViewableItemsChanged'
> {
  query: ListQueryState<Item>;
  /** Rows are recycled, so a row must not keep state that belongs to its item. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactNode;
  /** Scrolls with the list, and stays mounted in every state. */
  header?: ReactNode;
  emptyState: ReactNode;
  skeleton?: ReactNode;
}

/** A virtualized list that fills a Screen, with paging, pull to refresh and every query state. */
export function QueryList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  emptyState,
  skeleton,
  ...listProps
}: QueryListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl();
  const contentPadding = useContentPadding();
  const items = getDisplayableData(query);

  return (
    <FlashList
      {...listProps}
      data={items ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={styles.item}>{renderItem(item, items?.[index - 1])}</View>
      )}
      ListHeaderComponent={
        <View style={!!(header || query.error) && styles.item}>
          {header}
          {items && <StaleDataNotice query={query} />}
        </View>
      }
      ListEmptyComponent={
        <View>{items ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}</View>
      }
      ListFooterComponent={<LoadMoreButton query={query} />}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      // The default anchors the first visible row, which hides rows that are inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // An open keyboard would cover the last search results.
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md, paddingBottom: spacing.md },
});
