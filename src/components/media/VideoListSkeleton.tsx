import type { ReactNode } from 'react';

import { Column, Row, Skeleton, SkeletonBlock } from '@/components/ui';
import { createRange } from '@/lib/arrays';
import { radii } from '@/theme';

export function VideoListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      {createRange(rowCount).map((index) => (
        <Row key={index} gap="md" style={{ opacity: 1 - index / (rowCount + 1) }}>
          <SkeletonBlock width={124} height={70} radius={radii.tile} />
          <Column flex gap="md">
            <SkeletonBlock width="80%" />
            <SkeletonBlock width="50%" />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}
