import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

import { Column } from './Layout';
import { ListCardRow } from './ListCardRow';
import { QueryList, type QueryListProps } from './QueryList';
import { SheetHeader, type SheetHeaderProps, SheetModal, type SheetModalProps } from './SheetModal';

interface ListSheetProps<Item>
  extends
    SheetHeaderProps,
    Pick<SheetModalProps, 'height'>,
    Pick<QueryListProps<Item>, 'query' | 'emptyState' | 'skeleton'> {
  /** A search field or filters. They stay above the list while it scrolls. */
  controls?: ReactNode;
  /** The values of `controls`. The list returns to its top when one changes. */
  filter?: unknown;
  /** Returns a ListRow. Rows are recycled, so it must keep no state. */
  renderItem: (item: Item) => ReactNode;
  /** Stays below the list while it scrolls. */
  footer?: ReactNode;
}

/** A Sheet for a list that can be long: virtualized, with paging and every query state. */
export function ListSheet<Item extends { id: string }>({
  title,
  subtitle,
  onClose,
  height = '100%',
  controls,
  filter,
  renderItem,
  footer,
  ...listProps
}: ListSheetProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const bottomPadding = isKeyboardVisible ? spacing.md : insets.bottom + spacing.lg;
  // The sheet has no height until after its first layout, and an unbounded list mounts every row.
  const maxHeight = useWindowDimensions().height;
  const filterKey = JSON.stringify(filter);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filterKey]);

  return (
    <SheetModal title={title} height={height} onClose={onClose}>
      <Column gap="md" style={styles.header}>
        <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
        {controls}
      </Column>
      <Column flex style={{ maxHeight }}>
        <QueryList
          {...listProps}
          ref={listRef}
          compact
          rowGap="none"
          renderItem={(item, previousItem, nextItem) => (
            <ListCardRow isFirst={!previousItem} isLast={!nextItem}>
              {renderItem(item)}
            </ListCardRow>
          )}
          renderScrollComponent={renderScrollComponent}
          // Pulling down closes the sheet.
          refreshControl={undefined}
          contentContainerStyle={{
            paddingHorizontal: spacing.lg,
            paddingBottom: footer ? spacing.md : bottomPadding,
          }}
        />
      </Column>
      {footer ? (
        <Column gap="sm" style={[styles.footer, { paddingBottom: bottomPadding }]}>
          {footer}
        </Column>
      ) : null}
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
