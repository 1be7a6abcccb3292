import { useEffect } from 'react';

import { parseApiError } from '@/api/ApiError';
import { useClassroom } from '@/queries/classrooms';

/** If `error` says that access has ended, refetches the classroom, which then shows the upsell. */
export function useEndedAccessRefetch(coachId: string, error: unknown): void {
  const { refetch } = useClassroom(coachId);
  const hasAccessEnded = parseApiError(error).code === 'subscription_required';
  useEffect(() => {
    if (hasAccessEnded) {
      void refetch();
    }
  }, [hasAccessEnded, refetch]);
}
