import { createStore, type StoreApi } from 'zustand';

import type { ApiErrorCode } from '@/api/ApiError';

import { readEntries, writeEntries } from './storage';
import type { OutboxChange, OutboxEntry } from './types';

/** One account's unsent changes, at most one per record. Storage is written before `store`. */
export class Outbox {
  readonly store: StoreApi<{ entries: OutboxEntry[] }>;
  private readonly userId: string;
  private lastWrite: Promise<unknown> = Promise.resolve();

  private constructor(userId: string, entries: OutboxEntry[]) {
    this.userId = userId;
    this.store = createStore(() => ({ entries }));
  }

  static async load(userId: string): Promise<Outbox> {
    return new Outbox(userId, await readEntries(userId));
  }

  getEntries(): OutboxEntry[] {
    return this.store.getState().entries;
  }

  /** Queues `change` in place of any earlier change to the same record. */
  enqueueChange(change: OutboxChange): Promise<void> {
    return this.updateEntries((entries) => [
      ...entries.filter((entry) => entry.change.recordId !== change.recordId),
      { change },
    ]);
  }

  /** Does nothing if a newer change has replaced `entry`. `onRemove` runs in the same render. */
  removeEntry(entry: OutboxEntry, onRemove?: () => void): Promise<void> {
    return this.updateEntries(
      (entries) => entries.filter((other) => other !== entry),
      () => {
        if (this.getEntries().includes(entry)) {
          onRemove?.();
        }
      },
    );
  }

  rejectEntry(entry: OutboxEntry, rejection: ApiErrorCode): Promise<void> {
    return this.updateEntries((entries) =>
      entries.map((other) => (other === entry ? { ...entry, rejection } : other)),
    );
  }

  /** Runs updates one at a time, so that none overwrites another. */
  private updateEntries(
    update: (entries: OutboxEntry[]) => OutboxEntry[],
    beforePublish?: () => void,
  ): Promise<void> {
    const write = this.lastWrite.then(async () => {
      const entries = update(this.getEntries());
      await writeEntries(this.userId, entries);
      beforePublish?.();
      this.store.setState({ entries });
    });
    this.lastWrite = Promise.allSettled([write]);
    return write;
  }
}
