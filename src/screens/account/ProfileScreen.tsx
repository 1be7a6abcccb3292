import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Belt, useRankLabel } from '@/components/Belt';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Button,
  Card,
  Column,
  ListCard,
  ListRow,
  ScrollContent,
  StatRow,
  Text,
} from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { calculateLevel } from '@/lib/trainingRules';
import type { ScreenProps } from '@/navigation/types';
import { useMe } from '@/queries/me';
import { useProgress } from '@/queries/progress';

import { ChildrenSection } from './ChildrenSection';
import { ProfilePhoto } from './ProfilePhoto';

function TotalsCard(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const progress = useProgress().data;
  return (
    progress && (
      <Card>
        <StatRow
          stats={[
            { value: calculateLevel(progress.xp), label: t('progress.levelLabel') },
            { value: formatter.formatNumber(progress.xp), label: t('progress.xp'), color: 'xp' },
            {
              value: formatter.formatNumber(progress.logDates.length),
              label: t('training.sessionLabel', { count: progress.logDates.length }),
            },
          ]}
        />
      </Card>
    )
  );
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const getRankLabel = useRankLabel();
  return (
    <Screen header={<StackHeader title={t('account.profile')} />}>
      <ScrollContent>
        <Card highlighted>
          <ProfilePhoto />
          <Column>
            <Text role="heading" variant="title" align="center">
              {me.displayName}
            </Text>
            <Text color="muted" align="center">{`${t(`roles.${me.role}`)} · ${me.gym.name}`}</Text>
          </Column>
          {me.belt && (
            <Column gap="sm">
              <Belt size="large" belt={me.belt} stripes={me.stripes} />
              <Text aria-hidden variant="secondary" color="muted" align="center">
                {getRankLabel(me.belt, me.stripes)}
              </Text>
            </Column>
          )}
          <Button
            size="small"
            icon="create-outline"
            label={t('account.editProfile')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Card>
        <ChildrenSection />
        <TotalsCard />
        <ListCard>
          <ListRow
            icon="stats-chart-outline"
            title={t('progress.title')}
            onPress={() => navigation.navigate('Progress')}
          />
          <ListRow
            icon="calendar-outline"
            title={t('history.title')}
            onPress={() => navigation.navigate('History')}
          />
          <ListRow icon="mail-outline" title={t('auth.email')} subtitle={me.email} />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
