import { Stack } from '@/navigation/Stack';
import { PrivacyScreen } from '@/screens/legal/PrivacyScreen';
import { TermsScreen } from '@/screens/legal/TermsScreen';

export type LegalParams = {
  Privacy: undefined;
  Terms: undefined;
};

export const legalRoutes = (
  <>
    <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
    <Stack.Screen name="Terms" getComponent={() => TermsScreen} />
  </>
);
