import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountSummaryResponse, OwnedGymSummary } from '@/api/generated';
import {
  Card,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  RowContent,
  StatRow,
  Text,
} from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';

function GymClosureCard({ gym }: { gym: OwnedGymSummary }): ReactNode {
  const { name, memberCount, videoCount, subscriberCount } = gym;
  const { t } = useTranslation();
  return (
    <Card highlighted>
      <RowContent
        leading={<IconTile name="warning" color="warning" />}
        title={t('deleteAccount.gymCloses', { gymName: name })}
      />
      <StatRow
        stats={[
          { value: memberCount, label: t('deleteAccount.members', { count: memberCount }) },
          { value: videoCount, label: t('deleteAccount.videos', { count: videoCount }) },
          {
            value: subscriberCount,
            label: t('deleteAccount.subscribers', { count: subscriberCount }),
          },
        ]}
      />
      <Text color="muted">{t('deleteAccount.gymContent')}</Text>
      <Text color="muted">{t('deleteAccount.gymMembers')}</Text>
    </Card>
  );
}

export function DeletionConsequences({ summary }: { summary: AccountSummaryResponse }): ReactNode {
  const { ownedGym, logCount, xp, childCount, hasStoreSubscription } = summary;
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <>
      {ownedGym && <GymClosureCard gym={ownedGym} />}
      <ListCard>
        <ListRow
          leading={<IconTile name="barbell" color="danger" />}
          title={t('deleteAccount.training')}
          subtitle={t('deleteAccount.trainingDetail', {
            count: logCount,
            xp: formatter.formatNumber(xp),
          })}
        />
        <ListRow
          leading={<IconTile name="chatbubbles" color="danger" />}
          title={t('deleteAccount.content')}
          subtitle={t('deleteAccount.contentDetail')}
        />
        <ListRow
          leading={<IconTile name="calendar" color="danger" />}
          title={t('deleteAccount.bookings')}
          subtitle={t('deleteAccount.bookingsDetail')}
        />
        {childCount > 0 && (
          <ListRow
            leading={<IconTile name="heart" color="danger" />}
            title={t('deleteAccount.children', { count: childCount })}
            subtitle={t('deleteAccount.childrenDetail')}
          />
        )}
      </ListCard>
      {hasStoreSubscription && (
        <Notice tone="warning" message={t('deleteAccount.storeSubscription')} />
      )}
    </>
  );
}
