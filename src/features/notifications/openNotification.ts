import { showErrorToast } from '../../components';
import { navigationRef } from '../../navigation/navigationRef';
import type { NotificationTarget } from '../../platform/notifications';
import type { SyncClient } from '../../sync';

/**
 * Routes a press on a system notification or a Bell row. The story screen syncs
 * a step that is not cached, and explains one that was deleted.
 */
export function openNotification(
  { notifications }: SyncClient,
  { tripId, stepId, commentId }: NotificationTarget,
): void {
  const showsComments = commentId !== undefined;
  navigationRef.navigate('Story', { tripId, stepId, showsComments });

  // The comments sheet shows every comment of the step, so all count as read.
  const type = showsComments ? 'new_comment' : 'new_step';
  const shownIds = notifications
    .listNotifications()
    .filter(entry => entry.stepId === stepId && entry.type === type)
    .map(({ id }) => id);
  notifications.markRead(shownIds).catch(showErrorToast);
}
