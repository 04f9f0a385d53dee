import type { RootStackParamList } from '../../navigation/types';
import type { NotificationTarget } from '../../platform/notifications';
import type { AppNotification } from '../../sync';

/** The story syncs a step that is not cached, and explains one that was deleted. */
export function getStoryParams({
  tripId,
  stepId,
  commentId,
}: NotificationTarget | AppNotification): RootStackParamList['Story'] {
  return { tripId, stepId, showsComments: Boolean(commentId) };
}
