import type { TFunction } from 'i18next';

import type { VideoSummary } from '@/api/generated';

export function getAudienceLabel(t: TFunction, video: VideoSummary): string {
  return video.isFreePreview ? t('video.freePreview') : t(`video.audiences.${video.audience}`);
}
