import type { AxiosInstance } from 'axios';

import { requestList, requestNoContent, requestObject } from './client';
import type {
  ExpiringCode,
  SyncPage,
  TripPatch,
  TripRecord,
  TripRequest,
} from './types';

// A full page is about 250 kB compressed, which takes this long at 20 kbit/s.
const SYNC_TIMEOUT_MS = 100_000;

export function listTrips(api: AxiosInstance): Promise<TripRecord[]> {
  return requestList(api, '/trips');
}

export function createTrip(
  api: AxiosInstance,
  tripId: string,
  request: TripRequest,
): Promise<TripRecord> {
  return requestObject<TripRecord>(api, 'id', {
    method: 'PUT',
    url: `/trips/${tripId}`,
    data: request,
  });
}

export function updateTrip(
  api: AxiosInstance,
  tripId: string,
  patch: TripPatch,
): Promise<TripRecord> {
  return requestObject<TripRecord>(api, 'id', {
    method: 'PATCH',
    url: `/trips/${tripId}`,
    data: patch,
  });
}

export function deleteTrip(api: AxiosInstance, tripId: string): Promise<void> {
  return requestNoContent(api, { method: 'DELETE', url: `/trips/${tripId}` });
}

export function getSyncPage(
  api: AxiosInstance,
  tripId: string,
  since: number,
): Promise<SyncPage> {
  return requestObject<SyncPage>(api, 'epoch', {
    url: `/trips/${tripId}/sync`,
    params: { since },
    timeout: SYNC_TIMEOUT_MS,
  });
}

export function createInvite(
  api: AxiosInstance,
  tripId: string,
): Promise<ExpiringCode> {
  return requestObject<ExpiringCode>(api, 'expiresAt', {
    method: 'POST',
    url: `/trips/${tripId}/invites`,
  });
}

export function removeAuthor(
  api: AxiosInstance,
  tripId: string,
  userId: string,
): Promise<void> {
  return requestNoContent(api, {
    method: 'DELETE',
    url: `/trips/${tripId}/authors/${userId}`,
  });
}
