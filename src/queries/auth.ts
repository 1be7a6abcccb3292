import { useMutation } from '@tanstack/react-query';

import {
  requestSignInCodeMutation,
  signOutMutation,
  verifySignInCodeMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { useServices } from '@/services/ServicesContext';
import { endAuthSession, startAuthSession } from '@/stores/authSession';

import type { ApiMutation } from './types';

const SIGN_OUT_TIMEOUT_MS = 4000;

export function useRequestSignInCode(): ApiMutation<typeof requestSignInCodeMutation> {
  return useMutation(requestSignInCodeMutation());
}

export function useVerifySignInCode(): ApiMutation<typeof verifySignInCodeMutation> {
  const { secureStorage } = useServices();
  return useMutation({
    ...verifySignInCodeMutation(),
    onSuccess: (session) => startAuthSession(secureStorage, session),
  });
}

/** Revokes the token. The device forgets it even if the server is unreachable. */
export function useSignOut(): ApiMutation<typeof signOutMutation> {
  const { secureStorage } = useServices();
  return useMutation({
    ...signOutMutation({ timeout: SIGN_OUT_TIMEOUT_MS }),
    onSettled: () => endAuthSession(secureStorage, 'signedOut'),
  });
}
