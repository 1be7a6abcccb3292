import type { ReactNode } from 'react';

import { Row, Skeleton, SkeletonBlock } from '@/components/ui';
import { radii, sizes } from '@/theme';

/** The loading state of a page that starts with a picture, a title and a row of chips. */
export function VideoPageSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={180} radius={radii.card} />
      <SkeletonBlock width="65%" height={20} />
      <SkeletonBlock width="40%" />
      <Row>
        <SkeletonBlock width={60} height={sizes.pill} />
        <SkeletonBlock width={96} height={sizes.pill} />
        <SkeletonBlock width={96} height={sizes.pill} />
      </Row>
    </Skeleton>
  );
}
