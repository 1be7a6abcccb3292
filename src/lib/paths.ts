import type { PathSummary, System } from '@/api/generated';

const SUBMISSION_SYSTEMS: System[] = ['armbar', 'triangle', 'kimura', 'chokes'];

export function getPathGroup({ system }: PathSummary): 'positions' | 'submissions' {
  return SUBMISSION_SYSTEMS.includes(system) ? 'submissions' : 'positions';
}

/** Puts the most recently studied path first. Paths that were never started keep their order. */
export function sortByRecentProgress(paths: PathSummary[]): PathSummary[] {
  const getTime = ({ lastCompletedAt }: PathSummary): number =>
    lastCompletedAt ? Date.parse(lastCompletedAt) : 0;
  return [...paths].sort((first, second) => getTime(second) - getTime(first));
}
