import { Stack } from '@/navigation/Stack';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { VerifyCodeScreen } from '@/screens/auth/VerifyCodeScreen';

export type AuthParams = {
  SignIn: undefined;
  VerifyCode: { email: string };
};

export const authRoutes = (
  <>
    <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
    <Stack.Screen name="VerifyCode" getComponent={() => VerifyCodeScreen} />
  </>
);
