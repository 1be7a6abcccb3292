import { type ReactNode, useState } from 'react';

import type { ClassroomSummary } from '@/api/generated';
import { VideoListSkeleton } from '@/components/media/VideoListSkeleton';
import { Screen } from '@/components/Screen';
import { getDisplayableData, QueryFallback, ScrollContent } from '@/components/ui';
import { useClassroom } from '@/queries/classrooms';

import { hasAccess } from './access';
import { ClassroomContent, DISCUSSION_TAB_ID } from './ClassroomContent';
import { ClassroomHeader } from './ClassroomHeader';
import { ClassroomTitle } from './ClassroomTitle';
import { ClassroomUpsell } from './ClassroomUpsell';

interface ClassroomViewProps {
  coachId: string;
  /** Supplies the cover and title until the classroom has loaded. */
  summary?: ClassroomSummary;
  /** Without it, the header has a back button. */
  onOpenPicker?: () => void;
}

export function ClassroomView({ coachId, summary, onOpenPicker }: ClassroomViewProps): ReactNode {
  const classroomQuery = useClassroom(coachId);
  const classroom = getDisplayableData(classroomQuery);
  const [chosenTabId, setChosenTabId] = useState<string>();
  return (
    <Screen
      header={
        <ClassroomHeader
          classroom={classroom ?? summary}
          isDiscussion={chosenTabId === DISCUSSION_TAB_ID}
          onOpenPicker={onOpenPicker}
        />
      }
    >
      {classroom && hasAccess(classroom) && (
        <ClassroomContent
          classroom={classroom}
          chosenTabId={chosenTabId}
          onChooseTab={setChosenTabId}
        />
      )}
      {classroom && !hasAccess(classroom) && <ClassroomUpsell classroom={classroom} />}
      {!classroom && (
        <ScrollContent>
          {summary && <ClassroomTitle title={summary.title} totals={[]} />}
          <QueryFallback query={classroomQuery} skeleton={<VideoListSkeleton />} />
        </ScrollContent>
      )}
    </Screen>
  );
}
