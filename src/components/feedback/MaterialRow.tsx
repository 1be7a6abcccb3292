import type { ReactNode } from 'react';

import { VideoRow } from '@/components/media/VideoRow';
import type { Material } from '@/queries/materials';

import { GameMaterialRow } from './GameMaterialRow';
import { PathStepRow } from './PathStepRow';

/** A row that opens one of the coach's videos, games or path steps. */
export function MaterialRow({ material }: { material: Material }): ReactNode {
  switch (material.type) {
    case 'game':
      return <GameMaterialRow game={material.game} />;
    case 'path_step':
      return <PathStepRow material={material} />;
    case 'video':
      return <VideoRow size="small" video={material.video} />;
  }
}
