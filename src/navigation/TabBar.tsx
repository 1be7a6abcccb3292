import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AssistantMark } from '@/components/feedback/AssistantMark';
import { CountBadge, GradientFill, Icon, Text, Touchable } from '@/components/ui';
import { useUnreadMessageCount } from '@/queries/conversations';
import { colors, radii, shadows, spacing } from '@/theme';

import { type TabDefinition, type TabName, TABS } from './tabs';

interface TabButtonProps {
  tab: TabDefinition;
  isActive: boolean;
  unreadCount: number;
  onPress: () => void;
}

function TabButton({ tab, isActive, unreadCount, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const icon = isActive ? tab.activeIcon : tab.icon;
  const label = t(`tabs.${tab.labelKey}`);
  return (
    <Touchable
      role="tab"
      aria-label={unreadCount > 0 ? t('chat.tabWithUnread', { label, count: unreadCount }) : label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconSlot}>
        {isActive && <View style={styles.glow} />}
        {icon ? (
          <Icon name={icon} size={24} color={isActive ? 'accent' : 'muted'} />
        ) : (
          <AssistantMark />
        )}
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
      <Text
        variant={isActive ? 'tabStrong' : 'tab'}
        color={isActive ? 'text' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const unreadMessageCount = useUnreadMessageCount();
  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      <GradientFill name="tabBar" />
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={TABS[route.name as TabName]}
          isActive={index === state.index}
          unreadCount={route.name === 'Chat' ? unreadMessageCount : 0}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
    paddingHorizontal: spacing.xxs,
  },
  iconSlot: { alignSelf: 'stretch', height: 32, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -spacing.xs, left: '52%' },
  glow: {
    position: 'absolute',
    width: 2,
    height: 2,
    borderRadius: radii.pill,
    boxShadow: shadows.activeIcon,
  },
});
