// Replaces socket.io-client. A socket connects only when a test emits its `connect` event.
import { EventEmitter } from 'node:events';

class FakeSocket extends EventEmitter {
  connect = jest.fn();
  disconnect = jest.fn();
  emitWithAck = jest.fn(() => new Promise(() => undefined));
  timeout = () => this;
}

export const io = jest.fn(() => new FakeSocket());

export function getLatestSocket(): FakeSocket {
  return io.mock.results.at(-1).value;
}
