import { useEffect } from 'react';

import {
  markNotificationsAsRead,
  useNotificationStore,
} from '../data/notificationStore';
import type { StoryRoute } from '../data/routeStore';

/** Marks the notifications of the open step as read, and those of its open comments. */
export function useNotificationReadMarks({
  stepId,
  hasComments,
}: StoryRoute): void {
  const notifications = useNotificationStore(state => state.notifications);

  useEffect(() => {
    const shownIds = notifications
      .filter(entry => !entry.read && entry.stepId === stepId)
      .filter(entry => entry.type === 'new_step' || hasComments)
      .map(entry => entry.id);
    if (shownIds.length > 0 && document.visibilityState === 'visible') {
      void markNotificationsAsRead(shownIds);
    }
  }, [notifications, stepId, hasComments]);
}
