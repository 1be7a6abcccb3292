import AsyncStorage from '@react-native-async-storage/async-storage';

import type { OutboxEntry } from './types';

/** Raise it when a released entry shape changes, and convert older entries in `readEntries`. */
const FORMAT_VERSION = 1;

interface StoredOutbox {
  version: number;
  entries: OutboxEntry[];
}

function getStorageKey(userId: string): string {
  return `outbox:${userId}`;
}

export async function readEntries(userId: string): Promise<OutboxEntry[]> {
  const storedText = await AsyncStorage.getItem(getStorageKey(userId));
  return storedText ? (JSON.parse(storedText) as StoredOutbox).entries : [];
}

export async function writeEntries(userId: string, entries: OutboxEntry[]): Promise<void> {
  const storedOutbox: StoredOutbox = { version: FORMAT_VERSION, entries };
  await AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(storedOutbox));
}

export async function deleteEntries(userId: string): Promise<void> {
  await AsyncStorage.removeItem(getStorageKey(userId));
}
