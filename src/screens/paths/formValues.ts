import type {
  PathRequest,
  PathResponse,
  PathStepResponse,
  System,
  VideoSummary,
} from '@/api/generated';
import { createId } from '@/lib/ids';

export type StepValues = Pick<PathStepResponse, 'id' | 'title' | 'notes' | 'video'>;

export interface PathValues {
  title: string;
  description: string;
  system: System | null;
  steps: StepValues[];
}

export function createStep(video: VideoSummary | null): StepValues {
  return { id: createId(), title: video?.title ?? '', notes: '', video };
}

export function buildPathValues(path: PathResponse | undefined): PathValues {
  return {
    title: path?.title ?? '',
    description: path?.description ?? '',
    system: path?.system ?? null,
    steps: path?.steps ?? [],
  };
}

export function buildStepRequests(steps: StepValues[]): PathRequest['steps'] {
  return steps.map(({ id, title, notes, video }) => ({ id, title, notes, videoId: video?.id }));
}
