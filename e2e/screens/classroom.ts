import { type CatalogScreen, fillKey, tapKey, tapName } from '../support/screenCatalog';

const openClassroom = tapKey('tabs.classroom', 'tab');
const openPicker = [openClassroom, tapKey('classroom.switchCoach')];
const openDirectory = [...openPicker, tapKey('classroom.findCoaches')];
const openGuardTab = [openClassroom, tapName(/^Guard/, 'tab')];
const openSeminar = [...openGuardTab, tapName(/^Half guard from zero/)];
const openEditor = [openClassroom, tapKey('classroomEditor.title')];
const openTabEditor = [...openEditor, tapName(/^Guard/), tapKey('classroomEditor.arrangeVideos')];
const openSubscribers = [openClassroom, tapKey('subscribers.title')];

const seededStudent = { account: 'student', needsSeedData: true } as const;
const seededCoach = { account: 'coach', needsSeedData: true } as const;

export const screens: CatalogScreen[] = [
  { name: 'Classroom', account: 'student', steps: [openClassroom] },
  { name: 'Classroom-owner', account: 'coach', steps: [openClassroom] },
  { name: 'Classroom-coachPicker', ...seededStudent, steps: openPicker },
  { name: 'FindCoaches', ...seededStudent, steps: openDirectory },
  {
    name: 'CoachClassroom',
    ...seededStudent,
    steps: [...openDirectory, tapName(/^Pressure School/)],
  },
  {
    name: 'ClassroomSearch',
    ...seededStudent,
    steps: [openClassroom, tapKey('classroom.search'), fillKey('classroom.searchLabel', 'knee')],
  },
  { name: 'Video', ...seededStudent, steps: openSeminar },
  { name: 'Video-note', ...seededStudent, steps: [...openSeminar, tapKey('video.note')] },
  { name: 'AddVideo', ...seededCoach, steps: [openClassroom, tapKey('videoEditor.add')] },
  {
    name: 'EditVideo',
    ...seededCoach,
    steps: [...openSeminar, tapKey('common.more'), tapKey('videoEditor.edit')],
  },
  { name: 'EditClassroom', account: 'coach', steps: openEditor },
  {
    name: 'ClassroomDetails',
    ...seededCoach,
    steps: [...openEditor, tapKey('classroomEditor.details')],
  },
  { name: 'EditClassroomTab', ...seededCoach, steps: openTabEditor },
  {
    name: 'EditClassroomTab-videoPicker',
    ...seededCoach,
    steps: [...openTabEditor, tapKey('classroomEditor.addFromLibrary')],
  },
  { name: 'Subscribers', account: 'coach', steps: openSubscribers },
  {
    name: 'Subscribers-grant',
    ...seededCoach,
    steps: [...openSubscribers, tapKey('subscribers.grant'), tapKey('subscribers.allMembers')],
  },
];
