import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  Column,
  handleEndReached,
  IconButton,
  LoadMoreButton,
  StaleDataNotice,
} from '@/components/ui';
import { useSendingMessageIds } from '@/queries/messages';
import type { ListQueryState } from '@/queries/types';
import { colors, radii, spacing } from '@/theme';

import { MessageRow } from './MessageRow';
import type { MessageSelection } from './MessageSheet';
import { isSent, type ThreadRow } from './threadRows';

// Within this distance of the newest message, the list follows new ones.
const AUTOSCROLL_DISTANCE = 120;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_DISTANCE };

interface MessageListProps {
  rows: ThreadRow[];
  query: ListQueryState<unknown>;
  isGroup: boolean;
  onSelect: (selection: MessageSelection) => void;
}

/**
 * The list is inverted, so the newest message keeps its position when older pages load or the
 * keyboard opens. FlashList 2.0 has no inverted mode.
 */
export function MessageList({ rows, query, isGroup, onSelect }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const sendingIds = useSendingMessageIds();
  const newestUnsentId = rows.find(({ message }) => !isSent(message))?.message.id;

  useEffect(() => {
    if (newestUnsentId) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [newestUnsentId]);

  return (
    <Column flex>
      <View style={styles.notice}>
        <StaleDataNotice query={query} />
      </View>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            isGroup={isGroup}
            isSending={sendingIds.includes(item.message.id)}
            onSelect={onSelect}
          />
        )}
        ListFooterComponent={<LoadMoreButton query={query} />}
        initialNumToRender={20}
        onEndReached={() => handleEndReached(query)}
        onEndReachedThreshold={0.5}
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > AUTOSCROLL_DISTANCE)
        }
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <IconButton
          icon="chevron-down"
          label={t('chat.scrollToLatest')}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          style={styles.latestButton}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg },
  // Inverted: flex-end is the top of the screen, and paddingTop is above the composer.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  latestButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.sheet,
  },
});
