import { AxiosHeaders } from 'axios';

import type { TransferResponse } from '../../files';

export function createResponse(
  status: number,
  rawHeaders: string | Record<string, string> | undefined,
  body = '',
): TransferResponse {
  const headers = Object.fromEntries(
    Object.entries(AxiosHeaders.from(rawHeaders).toJSON()).map(
      ([name, value]) => [name.toLowerCase(), String(value)],
    ),
  );
  return { status, headers, body };
}
