import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackCard } from '@/components/feedback/FeedbackCard';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { CardSkeleton, EmptyState, QueryList, SectionHeader } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import { useFeedbackList } from '@/queries/feedback';

export function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const feedbackQuery = useFeedbackList();
  return (
    <Screen header={<StackHeader title={t('feedback.title')} />}>
      <QueryList
        query={feedbackQuery}
        skeleton={<CardSkeleton heights={[280, 280]} />}
        renderItem={(feedback) => (
          <>
            <SectionHeader
              title={formatter.formatRelativeDate(feedback.date, today)}
              action={{
                label: t('feedback.viewSession'),
                onPress: () => navigation.navigate('SessionDetail', { logId: feedback.id }),
              }}
            />
            <FeedbackCard feedback={feedback} />
          </>
        )}
        emptyState={
          <EmptyState
            icon="bulb"
            title={t('history.emptyTitle')}
            message={t('feedback.emptyMessage')}
            action={{
              label: t('training.logSession'),
              icon: 'add',
              onPress: () => navigation.navigate('SessionLog'),
            }}
          />
        }
      />
    </Screen>
  );
}
