import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Chapter } from '@/api/generated';
import type { Playback } from '@/components/player/Playback';
import { Icon, Text, Touchable } from '@/components/ui';
import { findChapterIndex } from '@/lib/chapters';
import { formatTimecode } from '@/lib/timecodes';
import { colors, radii, shadows, spacing } from '@/theme';

interface ChapterRowProps {
  playback: Playback;
  chapters: Chapter[];
  chapter: Chapter;
  onPlayFrom: (positionSec: number) => void;
}

export function ChapterRow({
  playback,
  chapters,
  chapter,
  onPlayFrom,
}: ChapterRowProps): ReactNode {
  const { t } = useTranslation();
  const isLooping = useStore(playback.store, (state) => state.loop !== null);
  const currentIndex = useStore(playback.store, (state) =>
    state.hasEnded ? chapters.length : findChapterIndex(chapters, state.positionSec),
  );
  const { startSec, title } = chapter;
  const index = chapters.indexOf(chapter);
  const isCurrent = index === currentIndex;
  const label = `${formatTimecode(startSec)}, ${title}`;
  return (
    <Touchable
      aria-label={isCurrent ? `${label}, ${t('video.currentChapter')}` : label}
      onPress={() => onPlayFrom(startSec)}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <Text variant="secondary" color="accent" style={styles.timecode}>
        {formatTimecode(startSec)}
      </Text>
      <Text flex variant={isCurrent ? 'bodyStrong' : 'body'}>
        {title}
      </Text>
      {isCurrent && <Icon name={isLooping ? 'repeat' : 'stats-chart'} size={18} />}
      {index < currentIndex && <Icon name="checkmark-circle" color="success" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  currentRow: {
    borderColor: colors.borderStrong,
    backgroundColor: colors.field,
    boxShadow: shadows.highlightedCard,
  },
  timecode: { minWidth: 52 },
});
