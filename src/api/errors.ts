import { isAxiosError } from 'axios';

import type { ErrorBody, ServerErrorCode } from './types';

export type ApiErrorCode =
  | ServerErrorCode
  | 'network'
  | 'timeout'
  /** The reply came from something else, such as a proxy or captive portal. */
  | 'unexpected_response'
  | 'server_outdated'
  | 'server_move_declined'
  | 'unknown';

const IS_TRANSIENT_BY_CODE: Record<ApiErrorCode, boolean> = {
  validation_error: false,
  invalid_code: false,
  limit_exceeded: false,
  invalid_token: false,
  permission_denied: false,
  not_found: false,
  offset_mismatch: false,
  edit_conflict: false,
  link_revoked: false,
  payload_too_large: false,
  checksum_mismatch: false,
  server_outdated: false,
  server_move_declined: false,
  rate_limited: true,
  storage_full: true,
  server_error: true,
  network: true,
  timeout: true,
  unexpected_response: true,
  unknown: true,
};

interface ApiErrorDetails {
  status?: number;
  fields?: Record<string, string[]>;
  retryAfterMs?: number;
}

export function isTransientCode(code: ApiErrorCode): boolean {
  return IS_TRANSIENT_BY_CODE[code];
}

export class ApiError extends Error {
  readonly isTransient: boolean;
  readonly status: number | null;
  readonly fields?: Record<string, string[]>;
  readonly retryAfterMs: number;

  constructor(
    readonly code: ApiErrorCode,
    message: string = code,
    details: ApiErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.isTransient = isTransientCode(code);
    this.status = details.status ?? null;
    this.fields = details.fields;
    this.retryAfterMs = details.retryAfterMs ?? 0;
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    typeof body === 'object' &&
    body !== null &&
    'message' in body &&
    'code' in body &&
    Object.keys(IS_TRANSIENT_BY_CODE).includes(String(body.code))
  );
}

/** Only a body in the API's error shape can make an error permanent. */
export function createResponseError(
  status: number,
  body: unknown,
  retryAfterHeader?: unknown,
): ApiError {
  const retryAfterMs = (Number(retryAfterHeader) || 0) * 1000;
  if (isErrorBody(body)) {
    const { code, message, fields } = body;
    return new ApiError(code, message, { status, fields, retryAfterMs });
  }
  return new ApiError(
    status >= 500 ? 'server_error' : 'unexpected_response',
    `Response with status ${status} is not in the API's format`,
    { status, retryAfterMs },
  );
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!isAxiosError(error)) {
    return new ApiError('unknown', String(error));
  }
  if (error.response) {
    const { status, data, headers } = error.response;
    return createResponseError(status, data, headers['retry-after']);
  }
  const isTimeout = error.code === 'ETIMEDOUT';
  return new ApiError(isTimeout ? 'timeout' : 'network', error.message);
}
