import type { ClassResponse } from '@/api/generated';
import type { IsoDate } from '@/lib/dates';
import { formOptions, Stack } from '@/navigation/Stack';
import type { TrainingLog } from '@/outbox/logPreview';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { EditSessionScreen } from '@/screens/training/EditSessionScreen';
import { SessionDetailScreen } from '@/screens/training/SessionDetailScreen';
import { SessionLogScreen } from '@/screens/training/SessionLogScreen';
import { SessionSavedScreen } from '@/screens/training/SessionSavedScreen';

export type TrainingParams = {
  SessionLog: { date?: IsoDate; classSession?: ClassResponse } | undefined;
  SessionSaved: { logId: string };
  SessionDetail: { logId: string; isReadOnly?: boolean };
  /** The whole log, so that a refetch cannot replace what the user is editing. */
  EditSession: { log: TrainingLog };
  History: undefined;
  Progress: undefined;
};

export const trainingRoutes = (
  <>
    <Stack.Screen name="SessionLog" getComponent={() => SessionLogScreen} options={formOptions} />
    <Stack.Screen
      name="SessionSaved"
      getComponent={() => SessionSavedScreen}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen name="SessionDetail" getComponent={() => SessionDetailScreen} />
    <Stack.Screen name="EditSession" getComponent={() => EditSessionScreen} options={formOptions} />
    <Stack.Screen name="History" getComponent={() => HistoryScreen} />
    <Stack.Screen name="Progress" getComponent={() => ProgressScreen} />
  </>
);
