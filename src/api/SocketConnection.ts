import { io, type Socket } from 'socket.io-client';

import { client } from './generated/client.gen';
import type {
  ErrorResponse,
  SocketAcknowledgements,
  SocketClientEvents,
  SocketCredentials,
  SocketServerEvents,
} from './generated/types.gen';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const REFUSAL_RETRY_DELAY_MS = 5000;

export interface SocketListeners {
  events: { [Name in keyof SocketServerEvents]: (payload: SocketServerEvents[Name]) => void };
  onConnect: (isReconnect: boolean) => void;
  onTokenRejected: () => void;
}

/** One account's Socket.IO connection. The library is evaluated by the first `connect` call. */
export class SocketConnection {
  private readonly credentials: SocketCredentials;
  private readonly listeners: SocketListeners;
  private socket?: Socket;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private hasConnected = false;

  constructor(credentials: SocketCredentials, listeners: SocketListeners) {
    this.credentials = credentials;
    this.listeners = listeners;
  }

  /** Connects now, without waiting for the library's backoff. Does nothing while connected. */
  connect(): void {
    if (!this.socket?.connected) {
      this.disconnect();
      this.getSocket().connect();
    }
  }

  disconnect(): void {
    clearTimeout(this.retryTimer);
    this.socket?.disconnect();
  }

  /** Waits for the connection. Rejects on timeout, or if the connection closes first. */
  emitEvent<Name extends keyof SocketClientEvents>(
    name: Name,
    payload: SocketClientEvents[Name],
  ): Promise<SocketAcknowledgements[Name]> {
    return this.getSocket().timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck<string>(name, payload);
  }

  private getSocket(): Socket {
    this.socket ??= this.createSocket();
    return this.socket;
  }

  private createSocket(): Socket {
    const apiUrl = new URL(client.getConfig().baseURL ?? '');
    const socket = io(apiUrl.origin, {
      path: `${apiUrl.pathname.replace(/\/$/, '')}/socket.io`,
      transports: ['websocket'],
      auth: this.credentials,
      autoConnect: false,
      forceNew: true,
    });
    for (const [name, listener] of Object.entries(this.listeners.events)) {
      socket.on(name, listener);
    }
    socket.on('connect', () => {
      this.listeners.onConnect(this.hasConnected);
      this.hasConnected = true;
    });
    socket.on('connect_error', (error: Error & { data?: ErrorResponse }) => {
      if (error.data?.code === 'unauthenticated') {
        this.listeners.onTokenRejected();
      } else if (!socket.active) {
        // The library retries transport failures, but not a refusal such as service_unavailable.
        this.retryTimer = setTimeout(() => this.connect(), REFUSAL_RETRY_DELAY_MS);
      }
    });
    return socket;
  }
}
