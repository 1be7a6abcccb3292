import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Chapter } from '@/api/generated';
import { GradientFill, IconButton, Row, Text } from '@/components/ui';
import { findChapterIndex } from '@/lib/chapters';
import { formatTimecode } from '@/lib/timecodes';
import { spacing } from '@/theme';

import type { Playback } from './Playback';
import { Scrubber } from './Scrubber';
import { StudyChips } from './StudyChips';
import { TransportButtons } from './TransportButtons';
import { PLAYBACK_RATES, usePlaybackRate } from './usePlayback';

const HIDE_DELAY_MS = 3000;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

export interface PlayerControlsProps {
  playback: Playback;
  chapters: Chapter[];
  isFullScreen: boolean;
  onToggleFullScreen: () => void;
  /** Undefined where picture in picture is unavailable. */
  onPictureInPicture?: () => void;
  onNext?: () => void;
}

export function PlayerControls({
  playback,
  chapters,
  isFullScreen,
  onToggleFullScreen,
  onPictureInPicture,
  onNext,
}: PlayerControlsProps): ReactNode {
  const { t } = useTranslation();
  const { isPlaying, isBuffering, positionSec, durationSec } = useStore(playback.store);
  const [rate, setRate] = usePlaybackRate();
  const [scrubSec, setScrubSec] = useState<number | null>(null);
  // A screen reader pins the controls, because its user needs longer than HIDE_DELAY_MS.
  const [visibility, setVisibility] = useState<'shown' | 'hidden' | 'pinned'>('shown');
  const [interactionCount, setInteractionCount] = useState(0);
  const canHide = isPlaying && !isBuffering && scrubSec === null;

  useEffect(() => {
    if (canHide && visibility === 'shown') {
      const timer = setTimeout(() => setVisibility('hidden'), HIDE_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [canHide, visibility, interactionCount]);

  function restartHideDelay(): void {
    setVisibility(visibility === 'pinned' ? 'pinned' : 'shown');
    setInteractionCount(interactionCount + 1);
  }

  function handleSeek(targetSec: number): void {
    playback.seekTo(targetSec);
    restartHideDelay();
  }

  // A sheet cannot open above the full-screen modal, so there the chip steps through the rates.
  function selectNextRate(): void {
    setRate(PLAYBACK_RATES.find((option) => option > rate) ?? Math.min(...PLAYBACK_RATES));
    restartHideDelay();
  }

  if (canHide && visibility === 'hidden') {
    return (
      <Pressable
        role="button"
        aria-label={t('player.showControls')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => setVisibility('pinned')}
        onPress={() => setVisibility('shown')}
        style={styles.fill}
      />
    );
  }

  const shownSec = scrubSec ?? positionSec;
  const chapter = chapters[findChapterIndex(chapters, shownSec)];
  const showsChapter = chapter && (isFullScreen || scrubSec !== null);
  return (
    <View style={styles.fill}>
      <GradientFill name="videoScrim" />
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={!canHide}
        onPress={() => setVisibility('hidden')}
        style={styles.fill}
      />
      <SafeAreaView edges={isFullScreen ? undefined : []} style={styles.bars}>
        <Row wrap justify="flex-end" style={styles.topBar}>
          {isFullScreen && (
            <StudyChips playback={playback} chapters={chapters} onSpeedPress={selectNextRate} />
          )}
          {onPictureInPicture && isPlaying && (
            <IconButton
              icon="albums-outline"
              size={20}
              color="text"
              label={t('player.pictureInPicture')}
              onPress={onPictureInPicture}
            />
          )}
        </Row>
        <View style={styles.bottomBar}>
          <Scrubber
            positionSec={shownSec}
            durationSec={durationSec}
            chapters={chapters}
            onScrub={setScrubSec}
            onSeek={handleSeek}
          />
          <Text variant="caption" numberOfLines={1} style={styles.time}>
            {`${formatTimecode(shownSec)} / ${formatTimecode(Math.round(durationSec))}`}
            {showsChapter && ` · ${chapter.title}`}
          </Text>
          <IconButton
            icon={isFullScreen ? 'contract' : 'expand'}
            size={20}
            color="text"
            label={isFullScreen ? t('player.exitFullScreen') : t('player.fullScreen')}
            onPress={onToggleFullScreen}
            style={styles.fullScreenButton}
          />
        </View>
      </SafeAreaView>
      <TransportButtons playback={playback} onSeek={handleSeek} onNext={onNext} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0 },
  bars: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  topBar: { paddingHorizontal: spacing.xs, pointerEvents: 'box-none' },
  bottomBar: { paddingTop: spacing.lg, paddingHorizontal: 14, pointerEvents: 'box-none' },
  time: { position: 'absolute', right: 52, bottom: spacing.xl, left: 14, pointerEvents: 'none' },
  fullScreenButton: { position: 'absolute', top: 0, right: spacing.xxs, paddingTop: spacing.sm },
});
