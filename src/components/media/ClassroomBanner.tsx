import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClassroomSummary } from '@/api/generated';
import { CoverTitle } from '@/components/ui';
import { radii, spacing } from '@/theme';

import { ClassroomCover } from './ClassroomCover';

interface ClassroomBannerProps {
  classroom: Pick<ClassroomSummary, 'coach' | 'coverId' | 'coverUrl' | 'title'>;
}

/** A classroom's title on its cover, for use inside a card or a form. */
export function ClassroomBanner({ classroom }: ClassroomBannerProps): ReactNode {
  return (
    <View style={styles.banner}>
      <ClassroomCover classroom={classroom} />
      <CoverTitle title={classroom.title} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 140,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
});
