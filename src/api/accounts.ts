import type { AxiosInstance } from 'axios';

import { requestList, requestNoContent, requestObject } from './client';
import type {
  AuthReply,
  AuthRequest,
  Device,
  ExpiringCode,
  Health,
  Profile,
  RecoveryCode,
  ServerStatus,
} from './types';

export function getHealth(api: AxiosInstance): Promise<Health> {
  return requestObject<Health>(api, 'tileUrl', { url: '/health' });
}

export function getServerStatus(api: AxiosInstance): Promise<ServerStatus> {
  return requestObject<ServerStatus>(api, 'freeBytes', {
    url: '/server-status',
  });
}

export function redeemCode(
  api: AxiosInstance,
  request: AuthRequest,
): Promise<AuthReply> {
  return requestObject<AuthReply>(api, 'sessionToken', {
    method: 'POST',
    url: '/auth',
    data: request,
  });
}

export function deleteSession(api: AxiosInstance): Promise<void> {
  return requestNoContent(api, { method: 'DELETE', url: '/session' });
}

export function getProfile(api: AxiosInstance): Promise<Profile> {
  return requestObject<Profile>(api, 'id', { url: '/me' });
}

export function updateProfile(
  api: AxiosInstance,
  name: string,
): Promise<Profile> {
  return requestObject<Profile>(api, 'id', {
    method: 'PATCH',
    url: '/me',
    data: { name },
  });
}

export function listDevices(api: AxiosInstance): Promise<Device[]> {
  return requestList(api, '/devices');
}

export function revokeDevice(
  api: AxiosInstance,
  deviceId: string,
): Promise<void> {
  return requestNoContent(api, {
    method: 'DELETE',
    url: `/devices/${deviceId}`,
  });
}

export function createDeviceCode(api: AxiosInstance): Promise<ExpiringCode> {
  return requestObject<ExpiringCode>(api, 'expiresAt', {
    method: 'POST',
    url: '/device-codes',
  });
}

export function createSignInCode(
  api: AxiosInstance,
  userId: string,
): Promise<ExpiringCode> {
  return requestObject<ExpiringCode>(api, 'expiresAt', {
    method: 'POST',
    url: `/users/${userId}/sign-in-codes`,
  });
}

/** Replaces the previous recovery code. */
export function createRecoveryCode(api: AxiosInstance): Promise<RecoveryCode> {
  return requestObject<RecoveryCode>(api, 'code', {
    method: 'POST',
    url: '/recovery-code',
  });
}
