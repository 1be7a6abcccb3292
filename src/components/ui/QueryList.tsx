import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useHasDelayElapsed } from '@/hooks/useHasDelayElapsed';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { ListQueryState } from '@/queries/types';
import { colors, spacing, type SpacingName } from '@/theme';

import { ListCell } from './ListCell';
import { handleEndReached, LoadMoreButton } from './LoadMoreButton';
import { getDisplayableData, QueryFallback, StaleDataNotice } from './QueryView';
import { useContentPadding } from './ScrollContent';

const SLOW_SEARCH_DELAY_MS = 600;

/** Shown above the results of the previous search while the next one is slow to arrive. */
function SlowSearchIndicator(): ReactNode {
  const { t } = useTranslation();
  const isSlow = useHasDelayElapsed(SLOW_SEARCH_DELAY_MS);
  return (
    isSlow && (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        style={styles.indicator}
      />
    )
  );
}

export interface QueryListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'contentContainerStyle'
  | 'getItemType'
  | 'onViewableItemsChanged'
  | 'refreshControl'
  | 'renderScrollComponent'
> {
  ref?: Ref<FlashListRef<Item>>;
  query: ListQueryState<Item>;
  /** Rows are recycled, so a row must not keep state that belongs to its item. */
  renderItem: (item: Item, previousItem: Item | undefined, nextItem: Item | undefined) => ReactNode;
  rowGap?: SpacingName;
  /** `header` and `footer` scroll with the list, and stay mounted in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactNode;
  skeleton?: ReactNode;
  /** Uses small cards for the offline and error states. */
  compact?: boolean;
}

/** A virtualized list that fills a Screen, with paging, pull to refresh and every query state. */
export function QueryList<Item extends { id: string }>({
  query,
  renderItem,
  rowGap = 'md',
  header,
  footer,
  emptyState,
  skeleton,
  compact,
  ...listProps
}: QueryListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl();
  const contentPadding = useContentPadding();
  const items = getDisplayableData(query);

  function renderEmptyList(): ReactNode {
    if (!items) {
      return <QueryFallback query={query} skeleton={skeleton} compact={compact} />;
    }
    // A caller that hides some items can hide a whole page.
    return !query.hasNextPage && emptyState;
  }

  return (
    <FlashList
      data={items ?? []}
      CellRendererComponent={ListCell}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={[styles.item, { paddingBottom: spacing[rowGap] }]}>
          {renderItem(item, items?.[index - 1], items?.[index + 1])}
        </View>
      )}
      ListHeaderComponent={
        <View style={!!(header || query.error) && styles.item}>
          {header}
          {items && <StaleDataNotice query={query} />}
          {items && query.isPlaceholderData && <SlowSearchIndicator />}
        </View>
      }
      ListEmptyComponent={<View>{renderEmptyList()}</View>}
      ListFooterComponent={
        <View style={!!footer && styles.footer}>
          <LoadMoreButton query={query} />
          {footer}
        </View>
      }
      onEndReached={() => handleEndReached(query)}
      onEndReachedThreshold={1}
      // The default anchors the first visible row, which hides rows that are inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // An open keyboard would cover the last search results.
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentPadding}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md, paddingBottom: spacing.md },
  indicator: { padding: spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
