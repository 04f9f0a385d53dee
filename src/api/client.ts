import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';

import { createResponseError, toApiError, type ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 30_000;

/** A session or follower token, or the share token of a link reader. */
export type Credential = { token: string } | { shareToken: string };

export interface ApiOptions {
  serverUrl: string;
  credential?: Credential;
  adapter?: AxiosRequestConfig['adapter'];
  onError?(error: ApiError): void | Promise<void>;
}

export function formatAuthorization(credential: Credential): string {
  return 'token' in credential
    ? `Bearer ${credential.token}`
    : `Share ${credential.shareToken}`;
}

/** Every request of the returned instance rejects with an `ApiError`. */
export function createApi(options: ApiOptions): AxiosInstance {
  const { serverUrl, credential, adapter, onError } = options;
  const api = axios.create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: credential && { Authorization: formatAuthorization(credential) },
  });
  api.interceptors.response.use(undefined, async (error: unknown) => {
    const apiError = toApiError(error);
    await onError?.(apiError);
    throw apiError;
  });
  return api;
}

/** `requiredKey` tells the API's reply from a proxy's page with status 200. */
export async function requestObject<Body extends object>(
  api: AxiosInstance,
  requiredKey: keyof Body,
  config: AxiosRequestConfig,
): Promise<Body> {
  const { status, data } = await api.request<Body>(config);
  if (typeof data !== 'object' || data === null || !(requiredKey in data)) {
    throw createResponseError(status, data);
  }
  return data;
}

export async function requestList<Element>(
  api: AxiosInstance,
  url: string,
): Promise<Element[]> {
  const { status, data } = await api.get<Element[]>(url);
  if (!Array.isArray(data)) {
    throw createResponseError(status, data);
  }
  return data;
}

export async function requestNoContent(
  api: AxiosInstance,
  config: AxiosRequestConfig,
): Promise<void> {
  const { status, data } = await api.request<unknown>(config);
  if (status !== 204) {
    throw createResponseError(status, data);
  }
}
