import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MediaResponse } from '@/api/generated';
import { VIDEO_ASPECT_RATIO } from '@/components/media/VideoThumbnail';
import { colors } from '@/theme';

const PORTRAIT_FRAME_ASPECT_RATIO = 5 / 4;

export function isPortrait(media: MediaResponse | null): boolean {
  return (media?.height ?? 0) > (media?.width ?? 0);
}

interface PlayerFrameProps {
  media: MediaResponse | null;
  children: ReactNode;
}

/** The black box around a picture. It is taller for a portrait video. */
export function PlayerFrame({ media, children }: PlayerFrameProps): ReactNode {
  const aspectRatio = isPortrait(media) ? PORTRAIT_FRAME_ASPECT_RATIO : VIDEO_ASPECT_RATIO;
  return <View style={[styles.frame, { aspectRatio }]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.videoBackground,
  },
});
