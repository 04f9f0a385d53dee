import { create } from 'zustand';

import {
  type ApiError,
  markNotificationsRead,
  toApiError,
} from '../../src/api';
import { fetchNotifications } from '../../src/sync/notifications/fetchNotifications';
import type { AppNotification } from '../../src/sync/types';
import { CoalescedTask } from '../../src/sync/util/tasks';
import { createFollowerApi } from './api';
import { resumeFollowing } from './following';
import { tripId } from './pageData';
import { getFollower } from './visitorStore';

interface NotificationState {
  notifications: AppNotification[];
  error: ApiError | null;
}

export const useNotificationStore = create<NotificationState>()(() => ({
  notifications: [],
  error: null,
}));

const refreshTask = new CoalescedTask(async () => {
  try {
    await resumeFollowing();
    const known = useNotificationStore.getState().notifications;
    const notifications = getFollower()
      ? await fetchNotifications(createFollowerApi(), known)
      : [];
    useNotificationStore.setState({ notifications, error: null });
  } catch (error) {
    useNotificationStore.setState({ error: toApiError(error) });
  }
});

/** Never rejects; a failure is stored as `error`. */
export function refreshNotifications(): Promise<void> {
  return refreshTask.requestRun(tripId);
}

export function selectUnreadCount(state: NotificationState): number {
  return state.notifications.filter(({ read }) => !read).length;
}

/** Never rejects; after a failure the notifications stay unread. */
export async function markNotificationsAsRead(
  notificationIds: string[],
): Promise<void> {
  try {
    await markNotificationsRead(createFollowerApi(), notificationIds);
    useNotificationStore.setState(({ notifications }) => ({
      error: null,
      notifications: notifications.map(notification =>
        notificationIds.includes(notification.id)
          ? { ...notification, read: true }
          : notification,
      ),
    }));
  } catch (error) {
    useNotificationStore.setState({ error: toApiError(error) });
  }
}
