import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VideoSummary } from '@/api/generated';
import {
  Button,
  EmptyState,
  ListRow,
  ListSheet,
  SearchField,
  SelectionMark,
} from '@/components/ui';
import { useHasRowPictures } from '@/hooks/useUnscaledWidth';
import { useMe } from '@/queries/me';
import { useVideos } from '@/queries/videos';

import { getAudienceLabel } from './videoLabels';
import { VideoListSkeleton } from './VideoListSkeleton';
import { VideoThumbnail } from './VideoThumbnail';

interface VideoPickerSheetProps {
  title: string;
  subtitle?: string;
  /** `radio` for one video, where the caller closes the sheet in `onToggle`. */
  role?: 'checkbox' | 'radio';
  selectedIds: string[];
  onToggle: (video: VideoSummary) => void;
  /** The confirm button, with its error. The default offers to add a video. */
  footer?: ReactNode;
  onClose: () => void;
}

/** Searches the coach's own videos, and shows who may open each. */
export function VideoPickerSheet({
  role = 'checkbox',
  selectedIds,
  onToggle,
  footer,
  onClose,
  ...sheetProps
}: VideoPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const hasPictures = useHasRowPictures();
  const [search, setSearch] = useState('');
  const videosQuery = useVideos({ coachId: useMe().id, search });

  function openVideoEditor(): void {
    onClose();
    navigate('AddVideo');
  }

  const addVideoButton = (
    <Button variant="secondary" icon="add" label={t('videoEditor.add')} onPress={openVideoEditor} />
  );
  return (
    <ListSheet
      {...sheetProps}
      footer={footer === undefined ? addVideoButton : footer}
      onClose={onClose}
      query={videosQuery}
      controls={<SearchField label={t('video.search')} onSearch={setSearch} />}
      filter={search}
      renderItem={(video) => (
        <ListRow
          role={role}
          aria-checked={selectedIds.includes(video.id)}
          leading={hasPictures && <VideoThumbnail video={video} size="small" />}
          title={video.title}
          subtitle={getAudienceLabel(t, video)}
          trailing={<SelectionMark isSelected={selectedIds.includes(video.id)} />}
          onPress={() => onToggle(video)}
        />
      )}
      skeleton={<VideoListSkeleton />}
      emptyState={
        <EmptyState
          compact
          icon="film-outline"
          title={search ? t('common.noResults', { search }) : t('video.noVideosTitle')}
          message={search ? t('video.noResultsMessage') : t('video.noVideosMessage')}
        />
      }
    />
  );
}
