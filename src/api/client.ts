import type { AxiosError } from 'axios';

import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  onTokenRejected: () => void;
}

/** Resolves a URL from a response, which is either absolute or a path on the API's address. */
export function resolveApiUrl(url: string): string {
  return url.startsWith('/') ? `${client.getConfig().baseURL}${url}` : url;
}

export function configureApiClient({ baseUrl, getToken, onTokenRejected }: ApiClientOptions): void {
  client.setConfig({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, auth: getToken });
  client.instance.interceptors.response.use(undefined, (error: AxiosError) => {
    // A late 401 for an earlier token must not end the current auth session.
    const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (error.response?.status === 401 && usedCurrentToken) {
      onTokenRejected();
    }
    throw error;
  });
}
