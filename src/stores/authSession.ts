import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { AuthSessionResponse } from '@/api/generated';
import type { SecureStorage } from '@/services/secureStorage';

const STORAGE_KEY = 'authSession';
/** One key for all accounts, so that storage never holds more than one cache. */
export const QUERY_CACHE_KEY = 'queryCache';

type EndReason = 'signedOut' | 'expired' | 'accountDeleted';

interface AuthState {
  session: AuthSessionResponse | null;
  endReason: EndReason | null;
}

export const useAuthStore = create<AuthState>(() => ({ session: null, endReason: null }));

export async function restoreAuthSession(storage: SecureStorage): Promise<void> {
  const storedSession = await storage.getItem(STORAGE_KEY);
  useAuthStore.setState({
    session: storedSession ? JSON.parse(storedSession) : null,
    endReason: null,
  });
}

export async function startAuthSession(
  storage: SecureStorage,
  session: AuthSessionResponse,
): Promise<void> {
  await storage.setItem(STORAGE_KEY, JSON.stringify(session));
  useAuthStore.setState({ session, endReason: null });
}

/** Removes the token and the cached server data. The account's outbox and drafts stay. */
export async function endAuthSession(storage: SecureStorage, endReason: EndReason): Promise<void> {
  const { session } = useAuthStore.getState();
  if (session) {
    useAuthStore.setState({ session: null, endReason });
    await storage.removeItem(STORAGE_KEY);
    await AsyncStorage.removeItem(QUERY_CACHE_KEY);
  }
}
