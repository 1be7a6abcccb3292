import { type ReactNode, useState } from 'react';

import type { CoachPickerResponse } from '@/api/generated';
import { VideoListSkeleton } from '@/components/media/VideoListSkeleton';
import { VideoPageSkeleton } from '@/components/media/VideoPageSkeleton';
import { QueryScreen } from '@/components/QueryScreen';
import { TabHeader } from '@/components/TabHeader';
import type { ScreenProps } from '@/navigation/types';
import { useClassroom, useClassrooms } from '@/queries/classrooms';

import { ClassroomView } from './ClassroomView';
import { CoachPickerSheet } from './CoachPickerSheet';
import { useRememberCoach, useSelectedCoachId } from './lastCoach';

function SelectedClassroom({ picker }: { picker: CoachPickerResponse }): ReactNode {
  const [coachId, selectCoach] = useSelectedCoachId(picker);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useRememberCoach(coachId);
  return (
    <>
      <ClassroomView
        key={coachId}
        coachId={coachId}
        summary={picker.items.find((entry) => entry.coach.id === coachId)}
        onOpenPicker={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CoachPickerSheet
          entries={picker.items}
          selectedCoachId={coachId}
          onSelect={selectCoach}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function ClassroomTabScreen(): ReactNode {
  return (
    <QueryScreen
      query={useClassrooms()}
      fallbackHeader={<TabHeader />}
      skeleton={
        <>
          <VideoPageSkeleton />
          <VideoListSkeleton rowCount={4} />
        </>
      }
    >
      {(picker) => <SelectedClassroom picker={picker} />}
    </QueryScreen>
  );
}

/** One classroom above the tabs, opened from the directory or a notification. */
export function CoachClassroomScreen({ route }: ScreenProps<'CoachClassroom'>): ReactNode {
  const { coachId } = route.params;
  const isSubscribed = useClassroom(coachId).data?.access === 'active';
  useRememberCoach(isSubscribed ? coachId : undefined);
  return <ClassroomView key={coachId} coachId={coachId} />;
}
