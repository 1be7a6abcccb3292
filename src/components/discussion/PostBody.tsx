import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PostResponse } from '@/api/generated';
import { LinkifiedText } from '@/components/LinkifiedText';
import { Text } from '@/components/ui';
import { type PostSegment, splitPostBody } from '@/lib/mentions';
import { getTint } from '@/theme';

/** The video that the timecodes of a body refer to. */
export interface TimecodeTarget {
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

interface PostBodyProps {
  post: PostResponse;
  timecodeTarget?: TimecodeTarget;
  maxLineCount?: number;
  onPress?: () => void;
}

export function PostBody({
  post,
  timecodeTarget,
  maxLineCount,
  onPress,
}: PostBodyProps): ReactNode {
  const { t } = useTranslation();

  function renderSegment(segment: PostSegment, index: number): ReactNode {
    switch (segment.type) {
      case 'text':
        return <LinkifiedText key={index} text={segment.text} />;
      case 'mention':
        return (
          <Text key={index} variant="bodyStrong" color="accent">
            {segment.text}
          </Text>
        );
      case 'timecode':
        return (
          <Text
            key={index}
            role="link"
            aria-label={t('discussion.playFrom', { time: segment.text })}
            variant="bodyStrong"
            color="xp"
            onPress={() => timecodeTarget?.onSeek(segment.positionSec)}
            style={styles.timecode}
          >
            {segment.text}
          </Text>
        );
    }
  }

  const segments = splitPostBody(post.body, post.mentions, timecodeTarget?.durationSec ?? 0);
  return (
    segments.length > 0 && (
      <Text suppressHighlighting numberOfLines={maxLineCount} onPress={onPress}>
        {segments.map(renderSegment)}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  timecode: { textDecorationLine: 'underline', backgroundColor: getTint('xp') },
});
