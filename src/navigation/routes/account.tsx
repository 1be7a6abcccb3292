import { formOptions, Stack } from '@/navigation/Stack';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { SettingsScreen } from '@/screens/account/SettingsScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';

export type AccountParams = {
  Profile: undefined;
  EditProfile: undefined;
  Settings: undefined;
  Notifications: undefined;
};

export const accountRoutes = (
  <>
    <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
    <Stack.Screen name="EditProfile" getComponent={() => EditProfileScreen} options={formOptions} />
    <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    <Stack.Screen name="Notifications" getComponent={() => NotificationsScreen} />
  </>
);
