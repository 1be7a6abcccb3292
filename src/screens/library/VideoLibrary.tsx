import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { System } from '@/api/generated';
import { SystemFilter } from '@/components/FilterChips';
import { VideoListSkeleton } from '@/components/media/VideoListSkeleton';
import { VideoRow } from '@/components/media/VideoRow';
import { VideoUploadList } from '@/components/media/VideoUploadList';
import { EmptyState, QueryList, SearchField } from '@/components/ui';
import { useMe } from '@/queries/me';
import { useVideos } from '@/queries/videos';

import { NoMatches } from './NoMatches';

function EmptyVideoLibrary(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isCoach = useMe().role === 'coach';
  return isCoach ? (
    <EmptyState
      icon="film"
      title={t('library.emptyVideosCoachTitle')}
      message={t('library.emptyVideosCoachMessage')}
      action={{ icon: 'add', label: t('videoEditor.add'), onPress: () => navigate('AddVideo') }}
    />
  ) : (
    <EmptyState
      icon="film"
      title={t('library.emptyVideosTitle')}
      message={t('library.emptyVideosMessage')}
    />
  );
}

interface VideoLibraryProps {
  system: System | undefined;
  onChangeSystem: (system: System | undefined) => void;
}

export function VideoLibrary({ system, onChangeSystem }: VideoLibraryProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const videosQuery = useVideos({ search, system });
  return (
    <QueryList
      query={videosQuery}
      header={
        <>
          <SearchField label={t('video.search')} onSearch={setSearch} />
          <SystemFilter value={system} onChange={onChangeSystem} />
          <VideoUploadList />
        </>
      }
      skeleton={<VideoListSkeleton />}
      emptyState={search || system ? <NoMatches search={search} /> : <EmptyVideoLibrary />}
      renderItem={(video) => <VideoRow video={video} />}
    />
  );
}
