import type { AxiosInstance } from 'axios';

import type { MediaVariant } from '../domain/types';
import { requestList, requestNoContent, requestObject } from './client';
import type { MediaManifestEntry, MediaRequest, UploadState } from './types';

/** A repeat returns the offset at which the upload resumes. */
export function createMedia(
  api: AxiosInstance,
  request: MediaRequest,
): Promise<UploadState> {
  return requestObject<UploadState>(api, 'uploadOffset', {
    method: 'POST',
    url: '/media',
    data: request,
  });
}

export function updateMediaOrder(
  api: AxiosInstance,
  mediaId: string,
  order: number,
): Promise<void> {
  return requestNoContent(api, {
    method: 'PATCH',
    url: `/media/${mediaId}`,
    data: { order },
  });
}

export function deleteMedia(
  api: AxiosInstance,
  mediaId: string,
): Promise<void> {
  return requestNoContent(api, { method: 'DELETE', url: `/media/${mediaId}` });
}

export function getMediaManifest(
  api: AxiosInstance,
  tripId: string,
): Promise<MediaManifestEntry[]> {
  return requestList(api, `/trips/${tripId}/media-manifest`);
}

export function buildUploadUrl(serverUrl: string, mediaId: string): string {
  return `${serverUrl}/media/${mediaId}/upload`;
}

/** `baseUrl` is the server URL, or the share URL for a request without headers. */
export function buildMediaUrl(
  baseUrl: string,
  mediaId: string,
  variant: MediaVariant,
): string {
  return `${baseUrl}/media/${mediaId}/${variant}`;
}
