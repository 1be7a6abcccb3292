import { useStore } from 'zustand';

import { createRequiredContext } from '@/lib/requiredContext';

import type { Outbox } from './Outbox';
import type { OutboxEntry } from './types';

export const [OutboxContext, useOutbox] = createRequiredContext<Outbox>('OutboxContext');

export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useOutbox().store, (state) => state.entries);
}
