import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { VideoResponse } from '@/api/generated';
import { VideoRow } from '@/components/media/VideoRow';
import { Card, Column, SectionHeader, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { roundToMinutes } from '@/lib/timecodes';
import { spacing } from '@/theme';

import { useNextVideo } from './useNextVideo';

export function VideoHeading({ video }: { video: VideoResponse }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const facts = [
    video.coach.displayName,
    video.system && t(`systems.${video.system}`),
    video.durationSec && formatter.formatDuration(roundToMinutes(video.durationSec)),
    video.isWatched && t('video.watched'),
  ];
  return (
    <Column style={styles.heading}>
      <Text role="heading" variant="heading">
        {video.title}
      </Text>
      <Text variant="secondary" color="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}

/** The description and the next item. */
export function VideoFooter({ video }: { video: VideoResponse }): ReactNode {
  const { t } = useTranslation();
  const next = useNextVideo(video.id);
  return (
    <>
      {video.description ? (
        <Card gap="sm">
          <SectionHeader variant="label" title={t('video.about')} />
          <Text selectable>{video.description}</Text>
        </Card>
      ) : null}
      {next && (
        <Card gap="sm">
          <SectionHeader variant="label" title={t('video.upNext')} />
          <VideoRow video={next.video} onPress={next.play} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
});
