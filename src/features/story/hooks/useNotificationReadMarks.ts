import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { showErrorToast } from '../../../components';
import { useNotifications, useSyncClient } from '../../../hooks';
import type { RootStackParamList } from '../../../navigation/types';
import { useIsForeground } from './useIsForeground';

/** Marks the notifications of the step on screen as read, and those of its open comments. */
export function useNotificationReadMarks({
  stepId,
  showsComments,
}: RootStackParamList['Story']): void {
  const client = useSyncClient();
  const notifications = useNotifications();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;

  useEffect(() => {
    const shownIds = notifications
      .filter(entry => !entry.read && entry.stepId === stepId)
      .filter(entry => entry.type === 'new_step' || showsComments)
      .map(entry => entry.id);
    if (isVisible && shownIds.length > 0) {
      client.notifications.markRead(shownIds).catch(showErrorToast);
    }
  }, [client, isVisible, notifications, showsComments, stepId]);
}
