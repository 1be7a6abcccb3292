import { type ReactNode, useEffect } from 'react';

import { useClassroom } from '@/queries/classrooms';

import { ClassroomBanner } from './media/ClassroomBanner';
import { CardSkeleton, QueryView, ScrollContent } from './ui';
import { UpsellCard } from './UpsellCard';

/** The body of a Screen whose request was refused with `subscription_required`. */
export function EndedAccess({ coachId }: { coachId: string }): ReactNode {
  const classroomQuery = useClassroom(coachId);
  const { refetch } = classroomQuery;

  // The cached classroom may still be from before access ended.
  useEffect(() => void refetch(), [refetch]);

  return (
    <ScrollContent>
      <QueryView query={classroomQuery} skeleton={<CardSkeleton heights={[140, 220]} />}>
        {(classroom) => (
          <>
            <ClassroomBanner classroom={classroom} />
            <UpsellCard classroom={classroom} />
          </>
        )}
      </QueryView>
    </ScrollContent>
  );
}
