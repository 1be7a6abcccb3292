import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import type { Chapter } from '@/api/generated';
import { GradientFill } from '@/components/ui';
import { buildChapterRanges } from '@/lib/chapters';
import { clamp } from '@/lib/numbers';
import { formatTimecode } from '@/lib/timecodes';
import { colors, radii, sizes, spacing } from '@/theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_RATIO = 0.05;
// Beyond this count the gaps would take more width than the segments.
const MAX_SEGMENT_COUNT = 40;

interface ScrubberProps {
  positionSec: number;
  durationSec: number;
  chapters: Chapter[];
  /** Receives the position under the finger, then null when the drag ends. */
  onScrub: (positionSec: number | null) => void;
  onSeek: (positionSec: number) => void;
}

/** The timeline, with one segment per chapter. */
export function Scrubber({
  positionSec,
  durationSec,
  chapters,
  onScrub,
  onSeek,
}: ScrubberProps): ReactNode {
  const { t } = useTranslation();
  const trackRef = useRef({ left: 0, width: 1 });
  const laterChapters =
    chapters.length > MAX_SEGMENT_COUNT ? [] : chapters.filter(({ startSec }) => startSec > 0);
  const segments = buildChapterRanges(
    [{ startSec: 0, title: '' }, ...laterChapters],
    durationSec || 1,
  );

  function getTouchPosition({ nativeEvent }: GestureResponderEvent): number {
    const { left, width } = trackRef.current;
    return clamp((nativeEvent.pageX - left) / width, 0, 1) * durationSec;
  }

  function handleGrant(event: GestureResponderEvent): boolean {
    trackRef.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
    onScrub(getTouchPosition(event));
    // Returning true keeps an enclosing Android scroll view from taking over the drag.
    return true;
  }

  function handleRelease(event: GestureResponderEvent): void {
    onSeek(getTouchPosition(event));
    onScrub(null);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('player.position')}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationSec)}
      aria-valuenow={Math.floor(positionSec)}
      aria-valuetext={formatTimecode(positionSec)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        onSeek(positionSec + direction * durationSec * ACCESSIBILITY_STEP_RATIO);
      }}
      onLayout={(event) => {
        trackRef.current.width = event.nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => durationSec > 0}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={(event) => onScrub(getTouchPosition(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => onScrub(null)}
      style={styles.target}
    >
      {segments.map(({ startSec, endSec }) => {
        const fraction = clamp((positionSec - startSec) / (endSec - startSec), 0, 1);
        return (
          <View key={startSec} style={[styles.segment, { flex: endSec - startSec }]}>
            <View style={{ width: `${fraction * 100}%` }}>
              <GradientFill name="progress" horizontal />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    paddingBottom: spacing.md,
  },
  segment: {
    height: 4,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.videoTrack,
    pointerEvents: 'none',
  },
});
