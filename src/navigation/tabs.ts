import type { ComponentType } from 'react';

import type { ActiveView } from '@/api/generated';
import type { IconName } from '@/components/ui';
import type { tabs } from '@/i18n/en';
import { AssistantScreen } from '@/screens/assistant/AssistantScreen';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { ClassroomTabScreen } from '@/screens/classroom/ClassroomScreen';
import { FamilyClassesScreen } from '@/screens/family/FamilyClassesScreen';
import { FamilyScreen } from '@/screens/family/FamilyScreen';
import { ResourcesScreen } from '@/screens/family/ResourcesScreen';
import { GymHomeScreen } from '@/screens/home/GymHomeScreen';
import { StudentHomeScreen } from '@/screens/home/StudentHomeScreen';
import { MyTrainingScreen } from '@/screens/myTraining/MyTrainingScreen';
import { RosterScreen } from '@/screens/roster/RosterScreen';
import { ScheduleScreen } from '@/screens/schedule/ScheduleScreen';

import type { TabParamList } from './types';

export type TabName = keyof TabParamList;

export interface TabDefinition {
  labelKey: keyof typeof tabs;
  /** Without icons, the tab shows the assistant's mark. */
  icon?: IconName;
  activeIcon?: IconName;
  getComponent: () => ComponentType;
}

export const TABS: Record<TabName, TabDefinition> = {
  Assistant: { labelKey: 'assistant', getComponent: () => AssistantScreen },
  Chat: {
    labelKey: 'chat',
    icon: 'chatbubbles-outline',
    activeIcon: 'chatbubbles',
    getComponent: () => ChatScreen,
  },
  Classroom: {
    labelKey: 'classroom',
    icon: 'play-circle-outline',
    activeIcon: 'play-circle',
    getComponent: () => ClassroomTabScreen,
  },
  Family: {
    labelKey: 'family',
    icon: 'heart-outline',
    activeIcon: 'heart',
    getComponent: () => FamilyScreen,
  },
  FamilyClasses: {
    labelKey: 'classes',
    icon: 'calendar-outline',
    activeIcon: 'calendar',
    getComponent: () => FamilyClassesScreen,
  },
  Resources: {
    labelKey: 'resources',
    icon: 'play-circle-outline',
    activeIcon: 'play-circle',
    getComponent: () => ResourcesScreen,
  },
  GymHome: {
    labelKey: 'home',
    icon: 'home-outline',
    activeIcon: 'home',
    getComponent: () => GymHomeScreen,
  },
  Schedule: {
    labelKey: 'schedule',
    icon: 'calendar-outline',
    activeIcon: 'calendar',
    getComponent: () => ScheduleScreen,
  },
  Roster: {
    labelKey: 'roster',
    icon: 'people-outline',
    activeIcon: 'people',
    getComponent: () => RosterScreen,
  },
  StudentHome: {
    labelKey: 'home',
    icon: 'home-outline',
    activeIcon: 'home',
    getComponent: () => StudentHomeScreen,
  },
  Training: {
    labelKey: 'training',
    icon: 'calendar-outline',
    activeIcon: 'calendar',
    getComponent: () => MyTrainingScreen,
  },
};

export const TAB_NAMES_BY_VIEW: Record<ActiveView, TabName[]> = {
  student: ['StudentHome', 'Training', 'Assistant', 'Classroom', 'Chat'],
  gym: ['GymHome', 'Schedule', 'Roster', 'Classroom', 'Chat'],
  family: ['Family', 'FamilyClasses', 'Resources', 'Chat'],
};
