import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { CardSkeleton, Column, EmptyState, PageTitle, QueryList, Text } from '@/components/ui';
import { useParentResources } from '@/queries/parentResources';

import { ResourceCard } from './ResourceCard';

export function ResourcesScreen(): ReactNode {
  const { t } = useTranslation();
  const resourcesQuery = useParentResources();
  return (
    <Screen header={<TabHeader />}>
      <QueryList
        query={resourcesQuery}
        header={
          <Column>
            <PageTitle title={t('tabs.resources')} />
            <Text color="muted">{t('parentResources.intro')}</Text>
          </Column>
        }
        skeleton={<CardSkeleton heights={[244, 244]} />}
        emptyState={
          <EmptyState
            icon="play"
            title={t('parentResources.emptyTitle')}
            message={t('parentResources.emptyMessage')}
          />
        }
        renderItem={(video) => <ResourceCard video={video} />}
      />
    </Screen>
  );
}
