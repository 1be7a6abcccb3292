import { type QueryClient, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { sendCheckIn } from './checkInSender';
import { sendLogChange } from './logSender';
import { Outbox } from './Outbox';
import { OutboxContext } from './OutboxContext';
import { type SendChange, startOutboxSync } from './sync';

function createSender(queryClient: QueryClient): SendChange {
  return (change, signal) => {
    switch (change.type) {
      case 'saveTrainingLog':
      case 'deleteTrainingLog':
        return sendLogChange(queryClient, change, signal);
      case 'saveCheckIn':
        return sendCheckIn(queryClient, change, signal);
    }
  };
}

interface OutboxProviderProps {
  userId: string;
  children: ReactNode;
}

/** Renders `children` once the outbox and the query cache are loaded, and syncs the outbox. */
export function OutboxProvider({ userId, children }: OutboxProviderProps): ReactNode {
  const queryClient = useQueryClient();
  const isRestoringCache = useIsRestoring();
  const [outbox, setOutbox] = useState<Outbox | null>(null);
  const [loadError, setLoadError] = useState<Error | null>(null);
  const isReady = outbox !== null && !isRestoringCache;

  useEffect(() => {
    Outbox.load(userId).then(setOutbox, setLoadError);
  }, [userId]);

  useEffect(
    () => (isReady ? startOutboxSync(outbox, createSender(queryClient)) : undefined),
    [isReady, outbox, queryClient],
  );

  if (loadError) {
    // Starting with an empty outbox would overwrite the unread entries.
    throw loadError;
  }
  return isReady && <OutboxContext value={outbox}>{children}</OutboxContext>;
}
