import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { calculateStreakDays } from '@/lib/trainingRules';
import { useMe } from '@/queries/me';
import { useProgress } from '@/queries/progress';
import { sessionDraft } from '@/stores/sessionDraft';

function usePrompt(): 'draft' | 'unknown' | 'trainedToday' | 'keepStreak' | 'startStreak' {
  const today = useToday();
  const logDates = useProgress().data?.logDates;
  const hasDraft = sessionDraft.useHasValue(useMe().id);
  if (hasDraft) {
    return 'draft';
  }
  if (!logDates) {
    return 'unknown';
  }
  if (logDates.includes(today)) {
    return 'trainedToday';
  }
  return calculateStreakDays(logDates, today) > 0 ? 'keepStreak' : 'startStreak';
}

export function LogSessionCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prompt = usePrompt();
  return (
    <ActionCard
      icon="add"
      title={t('training.logSession')}
      subtitle={t(`home.logPrompts.${prompt}`)}
      onPress={() => navigation.navigate('SessionLog')}
    />
  );
}
