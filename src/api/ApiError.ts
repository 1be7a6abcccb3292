import { isAxiosError } from 'axios';

import { ErrorCode, type ErrorResponse } from './generated/types.gen';

export type ApiErrorCode = ErrorCode | 'network_error';

export interface ApiError {
  code: ApiErrorCode;
  /** Undefined when no response arrived. */
  status?: number;
  fieldErrors: ErrorResponse['fieldErrors'];
}

/** Reads any thrown value. A body with no known code, such as a proxy's, is `internal_error`. */
export function parseApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) {
    return { code: 'internal_error', fieldErrors: {} };
  }
  if (!error.response) {
    return { code: 'network_error', fieldErrors: {} };
  }
  const { status, data } = error.response;
  const code = Object.values(ErrorCode).find((knownCode) => knownCode === data?.code);
  return { code: code ?? 'internal_error', status, fieldErrors: data?.fieldErrors ?? {} };
}

/** Returns true if the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  const { status } = parseApiError(error);
  return status === undefined || status === 408 || status === 429 || status >= 500;
}
