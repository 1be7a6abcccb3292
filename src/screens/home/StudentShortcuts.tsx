import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Shortcut, ShortcutGrid } from './ShortcutGrid';

export function StudentShortcuts(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const shortcuts: Shortcut[] = [
    { icon: 'git-branch-outline', label: t('paths.title'), onPress: () => navigate('Paths') },
    { icon: 'library-outline', label: t('library.title'), onPress: () => navigate('Library') },
    { icon: 'bulb-outline', label: t('feedback.title'), onPress: () => navigate('Feedback') },
    { icon: 'happy-outline', label: t('checkIns.title'), onPress: () => navigate('CheckIn') },
  ];
  return <ShortcutGrid shortcuts={shortcuts} />;
}
