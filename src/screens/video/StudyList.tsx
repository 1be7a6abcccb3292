import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chapter, VideoNoteResponse } from '@/api/generated';
import type { Playback } from '@/components/player/Playback';
import { EmptyState, ListCardRow, ListSkeleton, QueryList } from '@/components/ui';
import { toLoadedList } from '@/queries/listState';
import { useVideoNotes } from '@/queries/videos';

import { ChapterRow } from './ChapterRow';
import { NoteRow } from './NoteRow';

type StudyItem = { id: string; chapter: Chapter } | VideoNoteResponse;

interface StudyListProps {
  videoId: string;
  playback: Playback;
  chapters: Chapter[];
  header: ReactNode;
  footer: ReactNode;
  onPlayFrom: (positionSec: number) => void;
  onEditNote: (note: VideoNoteResponse) => void;
}

/** Lists `chapters`, or the user's notes if `chapters` is empty. */
export function StudyList({
  videoId,
  playback,
  chapters,
  onPlayFrom,
  onEditNote,
  ...listProps
}: StudyListProps): ReactNode {
  const { t } = useTranslation();
  const notesQuery = useVideoNotes(videoId);
  const chapterItems = chapters.map((chapter) => ({ id: String(chapter.startSec), chapter }));
  return (
    <QueryList<StudyItem>
      {...listProps}
      query={chapters.length > 0 ? toLoadedList(chapterItems) : notesQuery}
      rowGap="none"
      renderItem={(item, previousItem, nextItem) =>
        'chapter' in item ? (
          <ChapterRow
            playback={playback}
            chapters={chapters}
            chapter={item.chapter}
            onPlayFrom={onPlayFrom}
          />
        ) : (
          <ListCardRow isFirst={!previousItem} isLast={!nextItem}>
            <NoteRow note={item} onPlayFrom={onPlayFrom} onEdit={onEditNote} />
          </ListCardRow>
        )
      }
      compact
      skeleton={<ListSkeleton rowCount={1} />}
      emptyState={
        <EmptyState
          compact
          icon="bookmark-outline"
          title={t('video.noNotesTitle')}
          message={t('video.noNotesMessage')}
        />
      }
    />
  );
}
