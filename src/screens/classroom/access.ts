import type { ClassroomSummary } from '@/api/generated';

export function hasAccess({ access }: ClassroomSummary): boolean {
  return access === 'owner' || access === 'active';
}
