import type { ServerErrorCode } from '../../src/api';

export interface HttpRequest {
  method: string;
  /** Relative to the server's URL. */
  path: string;
  query: Record<string, unknown>;
  /** Header names are lowercase. */
  headers: Record<string, string>;
  /** Parsed JSON, or the bytes of a chunk. */
  body: unknown;
}

export interface HttpResponse {
  status: number;
  headers?: Record<string, string>;
  body?: unknown;
}

const STATUS_BY_CODE: Record<ServerErrorCode, number> = {
  validation_error: 400,
  invalid_code: 400,
  limit_exceeded: 400,
  invalid_token: 401,
  permission_denied: 403,
  not_found: 404,
  offset_mismatch: 409,
  edit_conflict: 409,
  link_revoked: 410,
  payload_too_large: 413,
  rate_limited: 429,
  checksum_mismatch: 460,
  server_error: 500,
  storage_full: 507,
};

export function createErrorResponse(code: ServerErrorCode): HttpResponse {
  return { status: STATUS_BY_CODE[code], body: { code, message: code } };
}

export class RouteError extends Error {
  constructor(readonly code: ServerErrorCode) {
    super(code);
  }
}

export function ensure(
  condition: unknown,
  code: ServerErrorCode,
): asserts condition {
  if (!condition) {
    throw new RouteError(code);
  }
}

export const NO_CONTENT: HttpResponse = { status: 204 };

export function replyWith<Body>(body: Body): HttpResponse {
  return { status: 200, body };
}
