import type { AxiosInstance } from 'axios';

import { ApiError } from '../../api';

/** `api` is null after the session ended while a screen was open. */
export function requireApi(api: AxiosInstance | null): AxiosInstance {
  if (!api) {
    throw new ApiError('invalid_token', 'The device has no author session');
  }
  return api;
}
