import { Stack } from '@/navigation/Stack';
import { PartnersScreen } from '@/screens/planning/PartnersScreen';

export type LibraryParams = {
  Partners: undefined;
};

export const libraryRoutes = <Stack.Screen name="Partners" getComponent={() => PartnersScreen} />;
