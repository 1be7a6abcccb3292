import { formOptions, playerOptions, Stack } from '@/navigation/Stack';
import type { VideoDraft } from '@/queries/videoUploads';
import { CoachClassroomScreen } from '@/screens/classroom/ClassroomScreen';
import { ClassroomSearchScreen } from '@/screens/classroom/ClassroomSearchScreen';
import { FindCoachesScreen } from '@/screens/classroom/FindCoachesScreen';
import { ClassroomDetailsScreen } from '@/screens/classroomEditor/ClassroomDetailsScreen';
import { EditClassroomScreen } from '@/screens/classroomEditor/EditClassroomScreen';
import { EditClassroomTabScreen } from '@/screens/classroomEditor/EditClassroomTabScreen';
import { SubscribersScreen } from '@/screens/subscribers/SubscribersScreen';
import { VideoScreen } from '@/screens/video/VideoScreen';
import { AddVideoScreen } from '@/screens/videoEditor/AddVideoScreen';
import { EditVideoScreen } from '@/screens/videoEditor/EditVideoScreen';

export type ClassroomParams = {
  CoachClassroom: { coachId: string };
  ClassroomSearch: { coachId: string };
  FindCoaches: undefined;
  /** `coachId` lets the screen show the upsell if access has ended. */
  Video: { videoId: string; coachId?: string; startSec?: number; shouldAutoplay?: boolean };
  /** Without `tabId` the video starts in the library only, for the whole gym. */
  AddVideo: { tabId?: string; draft?: VideoDraft } | undefined;
  EditVideo: { videoId: string };
  EditClassroom: undefined;
  ClassroomDetails: undefined;
  EditClassroomTab: { tabId: string };
  Subscribers: undefined;
};

export const classroomRoutes = (
  <>
    <Stack.Screen name="CoachClassroom" getComponent={() => CoachClassroomScreen} />
    <Stack.Screen name="ClassroomSearch" getComponent={() => ClassroomSearchScreen} />
    <Stack.Screen name="FindCoaches" getComponent={() => FindCoachesScreen} />
    <Stack.Screen name="Video" getComponent={() => VideoScreen} options={playerOptions} />
    <Stack.Screen name="AddVideo" getComponent={() => AddVideoScreen} options={formOptions} />
    <Stack.Screen name="EditVideo" getComponent={() => EditVideoScreen} options={formOptions} />
    <Stack.Screen name="EditClassroom" getComponent={() => EditClassroomScreen} />
    <Stack.Screen
      name="ClassroomDetails"
      getComponent={() => ClassroomDetailsScreen}
      options={formOptions}
    />
    <Stack.Screen name="EditClassroomTab" getComponent={() => EditClassroomTabScreen} />
    <Stack.Screen name="Subscribers" getComponent={() => SubscribersScreen} />
  </>
);
