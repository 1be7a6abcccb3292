import { formOptions, Stack } from '@/navigation/Stack';
import { EditGymScreen } from '@/screens/account/EditGymScreen';
import { TimeZoneScreen } from '@/screens/account/TimeZoneScreen';

export type GymParams = {
  /** `timeZone` is the unsaved choice that the TimeZone screen returns. */
  EditGym: { timeZone: string } | undefined;
  TimeZone: { timeZone: string };
};

export const gymRoutes = (
  <>
    <Stack.Screen name="EditGym" getComponent={() => EditGymScreen} options={formOptions} />
    <Stack.Screen name="TimeZone" getComponent={() => TimeZoneScreen} />
  </>
);
