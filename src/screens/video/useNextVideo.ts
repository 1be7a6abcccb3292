import { StackActions, useNavigation } from '@react-navigation/native';

import type { VideoSummary } from '@/api/generated';
import type { RootParamList } from '@/navigation/types';
import { useVideoPlacement } from '@/queries/classrooms';

interface NextVideo {
  video: VideoSummary;
  play: () => void;
}

/** Returns the classroom item after `videoId`, if there is one. */
export function useNextVideo(videoId: string): NextVideo | undefined {
  const navigation = useNavigation();
  const video = useVideoPlacement(videoId).data?.nextItem;
  if (!video) {
    return undefined;
  }
  const params: RootParamList['Video'] = {
    videoId: video.id,
    coachId: video.coachId,
    shouldAutoplay: true,
  };
  return { video, play: () => navigation.dispatch(StackActions.replace('Video', params)) };
}
