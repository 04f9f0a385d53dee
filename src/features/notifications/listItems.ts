import { getDeviceDate } from '../../domain/days';
import { groupBy } from '../../domain/groupBy';
import type { AppNotification } from '../../sync';

export type NotificationListItem =
  | { type: 'title'; key: 'today' | 'earlier' }
  | {
      type: 'notification';
      key: string;
      notification: AppNotification;
      isFirst: boolean;
      isLast: boolean;
    };

/** `notifications` are newest first, and `today` is the device's `YYYY-MM-DD`. */
export function buildListItems(
  notifications: AppNotification[],
  today: string,
): NotificationListItem[] {
  const sections = groupBy(notifications, ({ createdAt }) =>
    getDeviceDate(new Date(createdAt)) >= today ? 'today' : 'earlier',
  );
  return [...sections].flatMap<NotificationListItem>(([key, entries]) => [
    { type: 'title', key },
    ...entries.map((notification, index) => ({
      type: 'notification' as const,
      key: notification.id,
      notification,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ]);
}
