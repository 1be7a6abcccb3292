import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Chapter } from '@/api/generated';
import { Chip } from '@/components/ui';
import { buildChapterRanges, findChapterIndex } from '@/lib/chapters';

import type { Playback } from './Playback';
import { usePlaybackRate } from './usePlayback';

interface StudyChipsProps {
  playback: Playback;
  chapters: Chapter[];
  onSpeedPress: () => void;
}

/** Speed, loop and mirror. */
export function StudyChips({ playback, chapters, onSpeedPress }: StudyChipsProps): ReactNode {
  const { t } = useTranslation();
  const [rate] = usePlaybackRate();
  const isLooping = useStore(playback.store, (state) => state.loop !== null);
  const isMirrored = useStore(playback.store, (state) => state.isMirrored);
  const rateLabel = t('player.rate', { rate });

  function loopCurrentChapter(): void {
    const { positionSec, durationSec } = playback.state;
    const ranges = buildChapterRanges(chapters, durationSec);
    const openingRange = { startSec: 0, endSec: ranges[0]?.startSec ?? Infinity };
    playback.setLoop(ranges[findChapterIndex(ranges, positionSec)] ?? openingRange);
  }

  return (
    <>
      <Chip
        icon="speedometer-outline"
        label={rateLabel}
        accessibilityLabel={`${t('player.speed')}, ${rateLabel}`}
        onPress={onSpeedPress}
      />
      <Chip
        role="checkbox"
        icon="repeat"
        label={t('player.loop')}
        isSelected={isLooping}
        onPress={isLooping ? () => playback.setLoop(null) : loopCurrentChapter}
      />
      <Chip
        role="checkbox"
        icon="swap-horizontal"
        label={t('player.mirror')}
        isSelected={isMirrored}
        onPress={() => playback.setMirrored(!isMirrored)}
      />
    </>
  );
}
