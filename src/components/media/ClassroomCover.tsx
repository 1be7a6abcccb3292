import type { ReactNode } from 'react';

import type { ClassroomSummary } from '@/api/generated';
import { GradientFill, MatArtwork } from '@/components/ui';
import { deriveHue } from '@/lib/hue';

import { MediaImage } from './MediaImage';

interface ClassroomCoverProps {
  classroom: Pick<ClassroomSummary, 'coach' | 'coverId' | 'coverUrl'>;
}

/** Cover art that fills its parent, and darkens towards the bottom to carry a title. */
export function ClassroomCover({ classroom }: ClassroomCoverProps): ReactNode {
  const { coach, coverId, coverUrl } = classroom;
  const artwork = <MatArtwork hue={deriveHue(coach.id)} />;
  return (
    <>
      {coverId && coverUrl ? (
        <MediaImage mediaId={coverId} url={coverUrl} fallback={artwork} />
      ) : (
        artwork
      )}
      <GradientFill name="coverFade" />
    </>
  );
}
