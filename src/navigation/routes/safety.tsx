import { Stack } from '@/navigation/Stack';
import { DeleteAccountScreen } from '@/screens/accountData/DeleteAccountScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';

export type SafetyParams = {
  DeleteAccount: undefined;
  Reports: undefined;
};

export const deleteAccountRoute = (
  <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
);

export const safetyRoutes = (
  <>
    {deleteAccountRoute}
    <Stack.Screen name="Reports" getComponent={() => ReportsScreen} />
  </>
);
