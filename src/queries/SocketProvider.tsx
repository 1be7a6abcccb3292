import {
  focusManager,
  onlineManager,
  type QueryClient,
  useQueryClient,
} from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import type { MessageResponse } from '@/api/generated';
import { SocketConnection, type SocketListeners } from '@/api/SocketConnection';
import { useAuthStore } from '@/stores/authSession';

import { cacheMessage } from './messageCache';
import { invalidateTags } from './queryClient';
import { SocketContext } from './SocketContext';

// Keeps the evaluation of socket.io-client after Home's first paint and entry animation.
const STARTUP_DELAY_MS = 800;
const THROTTLE_INTERVAL_MS = 250;

/** Returns a function that merges a burst of calls into one delayed call of `callback`. */
function throttleCalls(callback: () => unknown): () => void {
  let isScheduled = false;
  return () => {
    if (!isScheduled) {
      isScheduled = true;
      setTimeout(() => {
        isScheduled = false;
        callback();
      }, THROTTLE_INTERVAL_MS);
    }
  };
}

function createListeners(queryClient: QueryClient): SocketListeners {
  const refreshAllQueries = throttleCalls(() => queryClient.invalidateQueries());
  const refreshConversations = throttleCalls(() => invalidateTags(queryClient, ['conversations']));

  function handleMessage(message: MessageResponse): void {
    cacheMessage(queryClient, message);
    refreshConversations();
  }

  return {
    events: {
      'conversation:updated': refreshConversations,
      'message:new': handleMessage,
      'message:updated': handleMessage,
      'notification:new': refreshAllQueries,
    },
    // The server does not replay events, so whatever they keep current is fetched again.
    onConnect: (isReconnect) =>
      isReconnect
        ? refreshAllQueries()
        : invalidateTags(queryClient, ['conversations', 'messages', 'notifications']),
    // The 401 of this request ends the auth session.
    onTokenRejected: () => invalidateTags(queryClient, ['me']),
  };
}

/** Keeps chat, the bell and the queries in use current while the device is online. */
export function SocketProvider({ children }: PropsWithChildren): ReactNode {
  const queryClient = useQueryClient();
  const token = useAuthStore((state) => state.session?.token ?? '');
  const [socket] = useState(() => new SocketConnection({ token }, createListeners(queryClient)));

  useEffect(() => {
    function applyDeviceState(): void {
      if (!onlineManager.isOnline()) {
        socket.disconnect();
      } else if (focusManager.isFocused()) {
        socket.connect();
      }
    }

    const startupTimer = setTimeout(applyDeviceState, STARTUP_DELAY_MS);
    const unsubscribeFromNetwork = onlineManager.subscribe(applyDeviceState);
    const unsubscribeFromFocus = focusManager.subscribe(applyDeviceState);
    return () => {
      clearTimeout(startupTimer);
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      socket.disconnect();
    };
  }, [socket]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
