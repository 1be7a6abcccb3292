import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PathStepResponse } from '@/api/generated';
import { VideoThumbnail } from '@/components/media/VideoThumbnail';
import { Icon, RowContent, Text, Touchable } from '@/components/ui';
import { colors, radii, sizes } from '@/theme';

interface StepRowProps {
  step: PathStepResponse;
  xp: number;
  onPress: () => void;
}

export function StepRow({ step, xp, onPress }: StepRowProps): ReactNode {
  const { t } = useTranslation();
  const { number, title, video, isCompleted, isVideoLocked } = step;
  return (
    <Touchable aria-expanded={false} onPress={onPress} style={styles.row}>
      <RowContent
        leading={
          <View style={[styles.marker, isCompleted && styles.completedMarker]}>
            {isCompleted ? (
              <Icon name="checkmark" size={18} color="onPrimary" />
            ) : (
              <Text variant="secondaryStrong" color="muted" maxFontSizeMultiplier={1.3}>
                {number}
              </Text>
            )}
          </View>
        }
        title={title}
        subtitle={isCompleted ? t('paths.stepDone', { xp }) : t('progress.xpGain', { xp })}
        trailing={
          video ? (
            <VideoThumbnail video={video} size="small" />
          ) : (
            <Icon name={isVideoLocked ? 'lock-closed' : 'document-text-outline'} color="muted" />
          )
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  completedMarker: { backgroundColor: colors.success },
});
