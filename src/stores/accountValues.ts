// Drafts and preferences that stay on this device, separately for each account.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type ValuesByUserId = Record<string, Record<string, unknown> | undefined>;

const useAccountValueStore = create<ValuesByUserId>()(
  persist(() => ({}), {
    name: 'accountValues',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function restoreAccountValues(): Promise<void> {
  await useAccountValueStore.persist.rehydrate();
}

export function clearAccountValues(userId: string): void {
  useAccountValueStore.setState({ [userId]: undefined });
}

export interface AccountValue<Value> {
  getValue: (userId: string) => Value | undefined;
  setValue: (userId: string, value: Value | undefined) => void;
  useValue: (userId: string) => Value | undefined;
  /** Unlike `useValue`, it causes no render while a draft is being typed. */
  useHasValue: (userId: string) => boolean;
}

/** Declares one stored JSON value. A released `name` must keep reading its earlier shapes. */
export function defineAccountValue<Value>(name: string): AccountValue<Value> {
  function selectValue(state: ValuesByUserId, userId: string): Value | undefined {
    return state[userId]?.[name] as Value | undefined;
  }

  return {
    getValue: (userId) => selectValue(useAccountValueStore.getState(), userId),
    setValue: (userId, value) => {
      useAccountValueStore.setState((state) => ({ [userId]: { ...state[userId], [name]: value } }));
    },
    useValue: (userId) => useAccountValueStore((state) => selectValue(state, userId)),
    useHasValue: (userId) =>
      useAccountValueStore((state) => selectValue(state, userId) !== undefined),
  };
}
