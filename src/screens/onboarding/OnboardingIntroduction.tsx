import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconTile, RowContent, StatRow, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useAccountSummary } from '@/queries/accountData';
import { useMeQuery } from '@/queries/me';

function RetainedDataCard({ isParent }: { isParent: boolean }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const summary = useAccountSummary().data;
  return (
    <Card highlighted>
      <RowContent
        leading={<IconTile name="shield-checkmark" color="success" />}
        title={isParent ? t('leaveGym.keptByParent') : t('leaveGym.kept')}
      />
      {summary && summary.xp > 0 && (
        <StatRow
          stats={[
            {
              value: formatter.formatNumber(summary.logCount),
              label: t('returningUser.sessions', { count: summary.logCount }),
            },
            {
              value: formatter.formatNumber(summary.xp),
              label: t('returningUser.xp'),
              color: 'warning',
            },
          ]}
        />
      )}
    </Card>
  );
}

/** Greets a new user, or tells a former member why they have no gym and what they keep. */
export function OnboardingIntroduction(): ReactNode {
  const { t } = useTranslation();
  const me = useMeQuery().data;
  const reason = me?.departureReason;
  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {reason ? t('returningUser.title') : t('onboarding.title')}
        </Text>
        <Text color="muted">
          {reason
            ? t(`returningUser.reasons.${reason}`, { gymName: me.formerGymName })
            : t('onboarding.subtitle')}
        </Text>
      </Column>
      {reason && <RetainedDataCard isParent={me.role === 'parent'} />}
    </>
  );
}
