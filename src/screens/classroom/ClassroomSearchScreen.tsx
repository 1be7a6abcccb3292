import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassroomItemResponse, VideoKind } from '@/api/generated';
import { VideoListSkeleton } from '@/components/media/VideoListSkeleton';
import { VideoRow } from '@/components/media/VideoRow';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Chip, ChipGroup, Column, EmptyState, QueryList, SearchField } from '@/components/ui';
import { formatTimecode } from '@/lib/timecodes';
import type { ScreenProps } from '@/navigation/types';
import { useClassroomItems } from '@/queries/classrooms';

import { KindFilter } from './KindFilter';

export function ClassroomSearchScreen({
  navigation,
  route,
}: ScreenProps<'ClassroomSearch'>): ReactNode {
  const { t } = useTranslation();
  const { coachId } = route.params;
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState<VideoKind>();
  const itemsQuery = useClassroomItems(coachId, { search, kind });

  function renderResult(video: ClassroomItemResponse): ReactNode {
    const params = { videoId: video.id, coachId, shouldAutoplay: true };
    return (
      <Column>
        <VideoRow video={video} />
        <ChipGroup>
          {video.matchedChapters.map(({ startSec, title }) => (
            <Chip
              key={startSec}
              icon="play"
              label={`${formatTimecode(startSec)} · ${title}`}
              onPress={() => navigation.navigate('Video', { ...params, startSec })}
            />
          ))}
        </ChipGroup>
      </Column>
    );
  }

  return (
    <Screen header={<StackHeader title={t('classroom.search')} />}>
      <QueryList
        query={itemsQuery}
        renderItem={renderResult}
        skeleton={<VideoListSkeleton />}
        header={
          <>
            <SearchField autoFocus label={t('classroom.searchLabel')} onSearch={setSearch} />
            <KindFilter value={kind} onChange={setKind} />
          </>
        }
        emptyState={
          <EmptyState
            compact
            icon="search"
            title={search ? t('common.noResults', { search }) : t('classroom.emptyTitle')}
            message={t('video.noResultsMessage')}
          />
        }
      />
    </Screen>
  );
}
