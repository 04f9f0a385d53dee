import { isAxiosError } from 'axios';

const SERVER_ERROR_CODES = [
  'validation_error',
  'invalid_code',
  'limit_exceeded',
  'invalid_token',
  'permission_denied',
  'not_found',
  'offset_mismatch',
  'edit_conflict',
  'link_revoked',
  'payload_too_large',
  'rate_limited',
  'storage_full',
  'checksum_mismatch',
] as const;

export type ServerErrorCode = (typeof SERVER_ERROR_CODES)[number];

export type ApiErrorCode =
  | ServerErrorCode
  | 'network'
  | 'timeout'
  | 'server_error'
  /** The reply came from something else, such as a proxy or captive portal. */
  | 'unexpected_response'
  | 'server_outdated'
  | 'unknown';

const TRANSIENT_CODES: ReadonlySet<string> = new Set<ApiErrorCode>([
  'network',
  'timeout',
  'server_error',
  'unexpected_response',
  'rate_limited',
  'storage_full',
  'unknown',
]);

interface ErrorBody {
  code: ServerErrorCode;
  message: string;
  fields?: Record<string, string[]>;
}

interface ApiErrorDetails {
  status?: number;
  fields?: Record<string, string[]>;
  retryAfterMs?: number;
}

export function isTransientCode(code: string): boolean {
  return TRANSIENT_CODES.has(code);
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
    SERVER_ERROR_CODES.some(code => code === body.code)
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
