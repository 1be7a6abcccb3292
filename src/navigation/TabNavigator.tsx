import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { ClassReminders } from '@/components/reminders/ClassReminders';
import { useActiveView } from '@/hooks/useActiveView';

import { TabBar } from './TabBar';
import { TAB_NAMES_BY_VIEW, TABS } from './tabs';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { activeView } = useActiveView();
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TAB_NAMES_BY_VIEW[activeView].map((name) => (
          <Tab.Screen key={name} name={name} getComponent={TABS[name].getComponent} />
        ))}
      </Tab.Navigator>
      <ClassReminders />
    </>
  );
}
