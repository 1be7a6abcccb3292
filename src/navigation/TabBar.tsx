import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradientFill, Icon, Text, Touchable } from '@/components/ui';
import { colors, radii, shadows, spacing } from '@/theme';

import { type TabDefinition, type TabName, TABS } from './tabs';

interface TabButtonProps {
  tab: TabDefinition;
  isActive: boolean;
  onPress: () => void;
}

function TabButton({ tab, isActive, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable role="tab" aria-selected={isActive} onPress={onPress} style={styles.tab}>
      <View style={styles.iconSlot}>
        {isActive && <View style={styles.glow} />}
        <Icon
          name={isActive ? tab.activeIcon : tab.icon}
          size={24}
          color={isActive ? 'accent' : 'muted'}
        />
      </View>
      <Text
        variant={isActive ? 'tabStrong' : 'tab'}
        color={isActive ? 'text' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {t(`tabs.${tab.labelKey}`)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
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
  },
  iconSlot: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center' },
  glow: {
    position: 'absolute',
    width: 2,
    height: 2,
    borderRadius: radii.pill,
    boxShadow: shadows.activeIcon,
  },
});
