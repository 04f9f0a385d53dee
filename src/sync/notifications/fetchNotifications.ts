import type { AxiosInstance } from 'axios';

import { listNotifications } from '../../api';
import type { AppNotification } from '../types';

// Keeps a stored inbox below the 2 MB limit of a value.
const MAX_NOTIFICATION_COUNT = 300;

function countUnread(notifications: AppNotification[]): number {
  return notifications.filter(notification => !notification.read).length;
}

/** Fetches pages until, with the older known ones, every unread notification is listed. */
export async function fetchNotifications(
  api: AxiosInstance,
  known: AppNotification[],
): Promise<AppNotification[]> {
  const fetched: AppNotification[] = [];
  let cursor: string | undefined;
  for (;;) {
    const page = await listNotifications(api, cursor);
    fetched.push(...page.results);
    if (!page.next || fetched.length >= MAX_NOTIFICATION_COUNT) {
      return fetched;
    }
    const overlapIndex = known.findIndex(
      ({ id }) => id === fetched[fetched.length - 1]?.id,
    );
    const merged =
      overlapIndex === -1
        ? fetched
        : [...fetched, ...known.slice(overlapIndex + 1)];
    if (countUnread(merged) === page.unreadCount) {
      return merged.slice(0, MAX_NOTIFICATION_COUNT);
    }
    cursor = page.next;
  }
}
