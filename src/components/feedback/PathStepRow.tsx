import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PathStepMaterial } from '@/api/generated';
import { SMALL_WIDTH, VIDEO_ASPECT_RATIO } from '@/components/media/VideoThumbnail';
import { Icon, MatArtwork, RowContent, Touchable } from '@/components/ui';
import { deriveHue } from '@/lib/hue';
import { radii } from '@/theme';

export function PathStepRow({
  material: { path, step },
}: {
  material: PathStepMaterial;
}): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Touchable onPress={() => navigate('Path', { pathId: path.id, stepId: step.id })}>
      <RowContent
        leading={
          <View style={styles.thumbnail}>
            <MatArtwork hue={deriveHue(path.system)} />
            <Icon name="git-branch" size={22} color="text" />
          </View>
        }
        title={step.title}
        subtitle={t('paths.stepOfPath', { number: step.number, title: path.title })}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: SMALL_WIDTH,
    aspectRatio: VIDEO_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
});
