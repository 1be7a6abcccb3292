import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassroomResponse, VideoKind } from '@/api/generated';
import { VideoListSkeleton } from '@/components/media/VideoListSkeleton';
import { VideoRow } from '@/components/media/VideoRow';
import { EmptyState, QueryList } from '@/components/ui';
import { getFirstName } from '@/lib/text';
import { useClassroomItems } from '@/queries/classrooms';

import { ContinueWatchingCard } from './ContinueWatchingCard';
import { KindFilter } from './KindFilter';
import { useEndedAccessRefetch } from './useEndedAccessRefetch';

interface ItemListProps {
  classroom: ClassroomResponse;
  tabId: string | undefined;
  header: ReactNode;
}

function EmptyTab({ classroom, tabId }: Omit<ItemListProps, 'header'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return classroom.access === 'owner' ? (
    <EmptyState
      icon="videocam"
      title={t('classroom.emptyTitle')}
      message={t('classroom.emptyOwnerMessage')}
      action={{
        icon: 'add',
        label: t('classroom.addFirstVideo'),
        onPress: () => navigation.navigate('AddVideo', { tabId }),
      }}
    />
  ) : (
    <EmptyState
      icon="videocam"
      title={t('classroom.emptyTitle')}
      message={t('classroom.emptyMessage', { name: getFirstName(classroom.coach.displayName) })}
    />
  );
}

/** The videos of one tab. */
export function ItemList({ classroom, tabId, header }: ItemListProps): ReactNode {
  const { t } = useTranslation();
  const { coach, continueWatching, totals } = classroom;
  const [kind, setKind] = useState<VideoKind>();
  const itemsQuery = useClassroomItems(coach.id, { tabId, kind });
  useEndedAccessRefetch(coach.id, itemsQuery.error);

  return (
    <QueryList
      compact
      query={itemsQuery}
      renderItem={(video) => <VideoRow video={video} />}
      skeleton={<VideoListSkeleton />}
      header={
        <>
          {header}
          {totals.length > 0 && <KindFilter value={kind} onChange={setKind} />}
          {continueWatching && !kind && <ContinueWatchingCard video={continueWatching} />}
        </>
      }
      emptyState={
        kind ? (
          <EmptyState
            compact
            icon="funnel-outline"
            title={t(`classroom.noItemsOfKind.${kind}`)}
            message={t('classroom.noItemsOfKindMessage')}
            action={{ label: t('common.seeAll'), onPress: () => setKind(undefined) }}
          />
        ) : (
          <EmptyTab classroom={classroom} tabId={tabId} />
        )
      }
    />
  );
}
