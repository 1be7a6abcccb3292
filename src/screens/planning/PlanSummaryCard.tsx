import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanSettings } from '@/api/generated';
import { Card, Divider, Icon, Notice, RowContent } from '@/components/ui';
import { usePartners } from '@/queries/partners';
import { usePhaseCounts } from '@/queries/weekPlans';

import { PhaseCounts } from './PhaseCounts';
import { getFocusLabel } from './planSettings';

interface PlanSummaryCardProps {
  settings: PlanSettings;
  onPress: () => void;
}

export function PlanSummaryCard({ settings, onPress }: PlanSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const partner = usePartners().data?.find(({ coach }) => coach.id === settings.partnerId);
  const counts = usePhaseCounts(settings).data;
  const hasNoGames = counts && Object.values(counts).every((count) => count === 0);
  const title = getFocusLabel(t, settings);
  const subtitle = [
    settings.isCustomLane && t('planning.customLane'),
    settings.partnerId ? partner?.coach.displayName : t('planning.ownLibrary'),
    t('planning.perClass', { gameCount: settings.gamesPerClass }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <Card highlighted accessibilityHint={t('planning.settings')} onPress={onPress}>
        <RowContent
          title={title}
          subtitle={subtitle}
          trailing={<Icon name="options-outline" size={24} />}
        />
        <Divider />
        <PhaseCounts settings={settings} />
      </Card>
      {hasNoGames && (
        <Notice
          tone="warning"
          message={t('planning.noGamesNotice')}
          action={
            partner ? undefined : { label: t('games.add'), onPress: () => navigate('GameEditor') }
          }
        />
      )}
    </>
  );
}
