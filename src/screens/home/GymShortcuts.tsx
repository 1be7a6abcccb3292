import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDashboard } from '@/queries/dashboard';

import { type Shortcut, ShortcutGrid } from './ShortcutGrid';

export function GymShortcuts(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const unansweredCount = useDashboard().data?.unansweredCheckInCount;
  const shortcuts: Shortcut[] = [
    {
      icon: 'color-wand-outline',
      label: t('planning.shortcut'),
      onPress: () => navigate('PlanWeek'),
    },
    { icon: 'library-outline', label: t('library.title'), onPress: () => navigate('Library') },
    { icon: 'git-branch-outline', label: t('paths.title'), onPress: () => navigate('Paths') },
    {
      icon: 'flag-outline',
      label: t('challenges.shortTitle'),
      onPress: () => navigate('Challenges'),
    },
    {
      icon: 'pulse-outline',
      label: t('checkIns.inbox'),
      badgeCount: unansweredCount,
      onPress: () => navigate('CheckInInbox'),
    },
    { icon: 'happy-outline', label: t('kids.title'), onPress: () => navigate('Kids') },
    {
      icon: 'trophy-outline',
      label: t('leaderboard.title'),
      onPress: () => navigate('Leaderboard'),
    },
    {
      icon: 'newspaper-outline',
      label: t('summaries.title'),
      onPress: () => navigate('Summaries'),
    },
  ];
  return <ShortcutGrid shortcuts={shortcuts} />;
}
