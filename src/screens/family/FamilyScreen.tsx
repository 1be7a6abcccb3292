import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FamilyChildResponse } from '@/api/generated';
import { ChildIdentity } from '@/components/children/ChildIdentity';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import {
  Card,
  CardSkeleton,
  Chevron,
  Divider,
  Icon,
  QueryView,
  Row,
  ScrollContent,
  SectionHeader,
  Text,
} from '@/components/ui';
import { ViewSwitcher } from '@/components/ViewSwitcher';
import { useChildren } from '@/queries/children';
import { useParentResources } from '@/queries/parentResources';

import { NextClassRow } from './NextClassRow';
import { NoChildren } from './NoChildren';
import { ResourceRow } from './ResourceRow';

const RESOURCE_PREVIEW_COUNT = 2;

interface ChildCardProps {
  child: FamilyChildResponse;
  highlighted: boolean;
}

function ChildCard({ child, highlighted }: ChildCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      highlighted={highlighted}
      onPress={() => navigation.navigate('ChildDetail', { childId: child.id })}
    >
      <ChildIdentity child={child} trailing={<Chevron />} />
      <Row>
        <Icon name="checkmark-done" size={16} color="success" />
        <Text variant="secondary" color="muted">
          {t('children.attendanceCount', { count: child.recentAttendanceCount })}
        </Text>
      </Row>
      <Divider />
      {child.nextClass ? (
        <NextClassRow nextClass={child.nextClass} />
      ) : (
        <Text variant="secondary" color="muted">
          {t('family.noClassBooked')}
        </Text>
      )}
    </Card>
  );
}

/** The Resources tab shows the loading, empty and error states of the same query. */
function ResourcePreview(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const videos = useParentResources().data ?? [];
  return (
    videos.length > 0 && (
      <>
        <SectionHeader
          title={t('parentResources.forParents')}
          action={{
            label: t('common.seeAll'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Resources' }),
          }}
        />
        {videos.slice(0, RESOURCE_PREVIEW_COUNT).map((video) => (
          <ResourceRow key={video.id} video={video} />
        ))}
      </>
    )
  );
}

export function FamilyScreen(): ReactNode {
  const childrenQuery = useChildren();
  return (
    <Screen header={<TabHeader />}>
      <ScrollContent>
        <ViewSwitcher />
        <QueryView query={childrenQuery} skeleton={<CardSkeleton heights={[230, 230]} />}>
          {(children) =>
            children.length === 0 ? (
              <NoChildren />
            ) : (
              children.map((child, index) => (
                <ChildCard key={child.id} child={child} highlighted={index === 0} />
              ))
            )
          }
        </QueryView>
        <ResourcePreview />
      </ScrollContent>
    </Screen>
  );
}
