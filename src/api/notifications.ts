import type { AxiosInstance } from 'axios';

import { requestNoContent, requestObject } from './client';
import type { NotificationPage } from './types';

export function listNotifications(
  api: AxiosInstance,
  cursor?: string,
): Promise<NotificationPage> {
  return requestObject<NotificationPage>(api, 'unreadCount', {
    url: '/notifications',
    params: { cursor },
  });
}

export function markNotificationsRead(
  api: AxiosInstance,
  notificationIds: string[],
): Promise<void> {
  return requestNoContent(api, {
    method: 'POST',
    url: '/notifications/read',
    data: { notificationIds },
  });
}

export function savePushToken(
  api: AxiosInstance,
  pushToken: string,
): Promise<void> {
  return requestNoContent(api, {
    method: 'PUT',
    url: '/push-token',
    data: { pushToken },
  });
}

export function deletePushToken(api: AxiosInstance): Promise<void> {
  return requestNoContent(api, { method: 'DELETE', url: '/push-token' });
}
