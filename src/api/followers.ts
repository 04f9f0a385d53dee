import type { AxiosInstance } from 'axios';

import { requestNoContent, requestObject } from './client';
import type {
  EmailSubscription,
  FollowReply,
  FollowRequest,
  ShareLinkRecord,
  TripRecord,
  TripStats,
} from './types';

export function getShareLink(
  api: AxiosInstance,
  tripId: string,
): Promise<ShareLinkRecord> {
  return requestObject<ShareLinkRecord>(api, 'shareToken', {
    url: `/trips/${tripId}/share-link`,
  });
}

export function createShareLink(
  api: AxiosInstance,
  tripId: string,
): Promise<ShareLinkRecord> {
  return requestObject<ShareLinkRecord>(api, 'shareToken', {
    method: 'POST',
    url: `/trips/${tripId}/share-link`,
  });
}

export function revokeShareLink(
  api: AxiosInstance,
  tripId: string,
): Promise<void> {
  return requestNoContent(api, {
    method: 'DELETE',
    url: `/trips/${tripId}/share-link`,
  });
}

/** Requires a share token as the credential. */
export function getSharedTrip(api: AxiosInstance): Promise<TripRecord> {
  return requestObject<TripRecord>(api, 'id', { url: '/shared-trip' });
}

export function followTrip(
  api: AxiosInstance,
  request: FollowRequest,
): Promise<FollowReply> {
  return requestObject<FollowReply>(api, 'followerToken', {
    method: 'POST',
    url: '/follow',
    data: request,
  });
}

export function removeFollower(
  api: AxiosInstance,
  followerId: string,
): Promise<void> {
  return requestNoContent(api, {
    method: 'DELETE',
    url: `/followers/${followerId}`,
  });
}

export function getTripStats(
  api: AxiosInstance,
  tripId: string,
): Promise<TripStats> {
  return requestObject<TripStats>(api, 'followers', {
    url: `/trips/${tripId}/stats`,
  });
}

export function getEmailSubscription(
  api: AxiosInstance,
): Promise<EmailSubscription> {
  return requestObject<EmailSubscription>(api, 'isConfirmed', {
    url: '/email-subscription',
  });
}

export function saveEmailSubscription(
  api: AxiosInstance,
  email: string,
): Promise<EmailSubscription> {
  return requestObject<EmailSubscription>(api, 'isConfirmed', {
    method: 'PUT',
    url: '/email-subscription',
    data: { email },
  });
}

export function deleteEmailSubscription(api: AxiosInstance): Promise<void> {
  return requestNoContent(api, {
    method: 'DELETE',
    url: '/email-subscription',
  });
}
