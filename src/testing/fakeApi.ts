// Replaces the HTTP transport. Add responses with `respondTo`; other requests never settle.
import { AxiosError } from 'axios';

import { client } from '@/api/generated/client.gen';

export const API_URL = 'http://localhost';

const handlers = new Map();

beforeEach(() => handlers.clear());

export class ApiRefusal {
  status: number;
  data: object;

  constructor(status: number, code: string, fieldErrors = {}) {
    this.status = status;
    this.data = { code, message: code, fieldErrors };
  }
}

export const NETWORK_ERROR = Symbol('NETWORK_ERROR');

/**
 * Answers `route`, such as "PUT /training-logs/*", with a body, an ApiRefusal, NETWORK_ERROR, or
 * a function of `{ body, url, token }` that returns one of them. Returns a mock of the requests.
 */
export function respondTo(route: string, response: unknown) {
  const handler = jest.fn(typeof response === 'function' ? response : () => response);
  handlers.set(route, handler);
  return handler;
}

function findHandler(requestLine: string) {
  const matchesRequest = (route) =>
    new RegExp(`^${route.replaceAll('*', '[^/]+')}$`).test(requestLine);
  return handlers.get([...handlers.keys()].find(matchesRequest));
}

async function handleRequest(config) {
  const url = new URL(config.url);
  const handler = findHandler(`${config.method.toUpperCase()} ${url.pathname}`);
  if (!handler) {
    return new Promise(() => undefined);
  }
  const token = config.headers.Authorization?.replace('Bearer ', '');
  const result = await handler({ body: config.data && JSON.parse(config.data), url, token });
  if (result === NETWORK_ERROR || result instanceof ApiRefusal) {
    throw new AxiosError(
      'Request failed',
      undefined,
      config,
      undefined,
      result === NETWORK_ERROR ? undefined : result,
    );
  }
  return { status: 200, data: result, headers: {}, config };
}

client.setConfig({ adapter: handleRequest });
