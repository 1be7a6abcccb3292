import type { CohortResponse, FocusResponse } from '@/api/generated';
import { formOptions, Stack } from '@/navigation/Stack';
import { AttendanceScreen } from '@/screens/attendance/AttendanceScreen';
import { CheckInInboxScreen } from '@/screens/checkIns/CheckInInboxScreen';
import { CheckInScreen } from '@/screens/checkIns/CheckInScreen';
import { FeedbackScreen } from '@/screens/feedback/FeedbackScreen';
import { FocusScreen } from '@/screens/feedback/FocusScreen';
import { LeaderboardScreen } from '@/screens/leaderboard/LeaderboardScreen';
import { CohortEditorScreen } from '@/screens/roster/CohortEditorScreen';
import { StudentDetailScreen } from '@/screens/roster/StudentDetailScreen';
import { StudentLogsScreen } from '@/screens/roster/StudentLogsScreen';
import { SummariesScreen } from '@/screens/summaries/SummariesScreen';
import { SummaryDetailScreen } from '@/screens/summaries/SummaryDetailScreen';

export type CoachingParams = {
  Attendance: { attendeeId: string };
  CheckIn: undefined;
  CheckInInbox: { studentId: string } | undefined;
  /** Edits `cohort`, or creates one that starts with `selectedIds`. */
  CohortEditor: { cohort?: CohortResponse; selectedIds?: string[] };
  Feedback: undefined;
  Focus: { focus: Omit<FocusResponse, 'id'> };
  Leaderboard: undefined;
  StudentDetail: { studentId: string };
  StudentLogs: { studentId: string };
  Summaries: undefined;
  SummaryDetail: { summaryId: string };
};

export const coachingRoutes = (
  <>
    <Stack.Screen name="Attendance" getComponent={() => AttendanceScreen} />
    <Stack.Screen name="CheckIn" getComponent={() => CheckInScreen} />
    <Stack.Screen name="CheckInInbox" getComponent={() => CheckInInboxScreen} />
    <Stack.Screen
      name="CohortEditor"
      getComponent={() => CohortEditorScreen}
      options={formOptions}
    />
    <Stack.Screen name="Feedback" getComponent={() => FeedbackScreen} />
    <Stack.Screen name="Focus" getComponent={() => FocusScreen} />
    <Stack.Screen name="Leaderboard" getComponent={() => LeaderboardScreen} />
    <Stack.Screen name="StudentDetail" getComponent={() => StudentDetailScreen} />
    <Stack.Screen name="StudentLogs" getComponent={() => StudentLogsScreen} />
    <Stack.Screen name="Summaries" getComponent={() => SummariesScreen} />
    <Stack.Screen name="SummaryDetail" getComponent={() => SummaryDetailScreen} />
  </>
);
