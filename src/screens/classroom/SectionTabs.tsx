import { type ReactNode, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import type { LabelResponse } from '@/api/generated';
import { Text, Touchable } from '@/components/ui';
import { colors, sizes, spacing } from '@/theme';

interface SectionTabsProps {
  tabs: LabelResponse[];
  selectedId: string | undefined;
  onSelect: (tabId: string) => void;
}

export function SectionTabs({ tabs, selectedId, onSelect }: SectionTabsProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const visibleWidth = useWindowDimensions().width - 2 * spacing.lg;

  // The tabs mount again, unscrolled, when the list changes between videos and posts.
  function revealTab({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const x = Math.max(0, layout.x + layout.width - visibleWidth);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={styles.tabList}>
        {tabs.map(({ id, name }) => (
          <Touchable
            key={id}
            role="tab"
            aria-selected={id === selectedId}
            onPress={() => onSelect(id)}
            onLayout={id === selectedId ? revealTab : undefined}
            style={[styles.tab, id === selectedId && styles.selectedTab]}
          >
            <Text variant="bodyStrong" color={id === selectedId ? 'text' : 'muted'}>
              {name}
            </Text>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  tabList: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.xl,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.accent },
});
