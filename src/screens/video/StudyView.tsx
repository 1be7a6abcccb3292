import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isTransientError } from '@/api/ApiError';
import type { VideoNoteResponse, VideoResponse } from '@/api/generated';
import { Player } from '@/components/player/Player';
import { StudyChips } from '@/components/player/StudyChips';
import { PLAYBACK_RATES, usePlaybackRate, useVideoPlayback } from '@/components/player/usePlayback';
import { Chip, ChipGroup, OptionSheet, SectionHeader, SegmentedControl } from '@/components/ui';
import { buildChapterRanges } from '@/lib/chapters';
import { createId } from '@/lib/ids';

import { NoteSheet } from './NoteSheet';
import { StudyList } from './StudyList';
import { useNextVideo } from './useNextVideo';
import { VideoFooter, VideoHeading } from './VideoDetails';

const PANELS = ['chapters', 'notes'] as const;

interface StudyViewProps {
  video: VideoResponse;
  startSec: number | undefined;
  shouldAutoplay: boolean;
  onStreamRefused: () => void;
}

/** The player above its study tools, chapters and notes. */
export function StudyView({
  video,
  startSec,
  shouldAutoplay,
  onStreamRefused,
}: StudyViewProps): ReactNode {
  const { t } = useTranslation();
  const chapters = buildChapterRanges(video.chapters, video.media?.durationSec ?? 0);
  const playback = useVideoPlayback(video, shouldAutoplay, startSec);
  const next = useNextVideo(video.id);
  const [rate, setRate] = usePlaybackRate();
  const [panel, setPanel] = useState<(typeof PANELS)[number]>('chapters');
  const [isChoosingRate, setIsChoosingRate] = useState(false);
  const [editedNote, setEditedNote] = useState<VideoNoteResponse>();
  const isStreamRefused = useStore(playback.store, (state) => !isTransientError(state.error));

  useEffect(() => {
    if (isStreamRefused) {
      onStreamRefused();
    }
  }, [isStreamRefused, onStreamRefused]);

  function playFrom(positionSec: number): void {
    playback.seekTo(positionSec);
    playback.play();
  }

  function startNote(): void {
    playback.pause();
    setPanel('notes');
    setEditedNote({
      id: createId(),
      positionSec: Math.floor(playback.state.positionSec),
      text: '',
    });
  }

  const header = (
    <>
      <VideoHeading video={video} />
      <ChipGroup scrollable>
        <StudyChips
          playback={playback}
          chapters={chapters}
          onSpeedPress={() => setIsChoosingRate(true)}
        />
        <Chip icon="bookmark-outline" label={t('video.note')} onPress={startNote} />
      </ChipGroup>
      {chapters.length > 0 ? (
        <SegmentedControl
          label={video.title}
          options={PANELS}
          getOptionLabel={(option) => t(`video.panels.${option}`)}
          value={panel}
          onChange={setPanel}
        />
      ) : (
        <SectionHeader title={t('video.panels.notes')} />
      )}
    </>
  );

  return (
    <>
      <Player
        playback={playback}
        id={video.id}
        media={video.media}
        chapters={chapters}
        onNext={next?.play}
      />
      <StudyList
        videoId={video.id}
        playback={playback}
        chapters={panel === 'chapters' ? chapters : []}
        header={header}
        footer={<VideoFooter video={video} />}
        onPlayFrom={playFrom}
        onEditNote={setEditedNote}
      />
      {isChoosingRate && (
        <OptionSheet
          title={t('player.speed')}
          options={PLAYBACK_RATES}
          getOptionLabel={(option) => t('player.rate', { rate: option })}
          value={rate}
          onSelect={(option) => {
            setRate(option);
            setIsChoosingRate(false);
          }}
          onClose={() => setIsChoosingRate(false)}
        />
      )}
      {editedNote && (
        <NoteSheet videoId={video.id} note={editedNote} onClose={() => setEditedNote(undefined)} />
      )}
    </>
  );
}
