import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import * as z from 'zod/mini';

import { i18n } from '../../i18n';
import { colors } from '../../theme/tokens';
import type {
  NotificationPresenter,
  NotificationTarget,
  SystemNotification,
} from '../notifications';

export interface NativeNotificationPresenter extends NotificationPresenter {
  /** The entry point registers this with `notifee.onBackgroundEvent`. */
  handleEvent(event: Event): Promise<void>;
}

const dataSchema = z.object({
  /** Unique to one display, whereas a replacement reuses the notification id. */
  displayId: z.string(),
  tripId: z.string(),
  stepId: z.string(),
  commentId: z.optional(z.string()),
});

// Notifee parses the title and body as HTML on Android.
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function display({
  id,
  title,
  body,
  target,
  isSilent = false,
}: SystemNotification) {
  const channelId = await notifee.createChannel({
    id: 'trip-activity',
    name: i18n.t('platform:notificationChannelName'),
    importance: AndroidImportance.DEFAULT,
  });
  const { tripId, stepId, commentId } = target;
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    // Notifee rejects undefined values.
    data: {
      displayId: createUuid(),
      tripId,
      stepId,
      ...(commentId ? { commentId } : {}),
    },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: colors.primary,
      onlyAlertOnce: isSilent,
      pressAction: { id: 'default' },
    },
    ios: { threadId: tripId, ...(isSilent ? {} : { sound: 'default' }) },
  });
}

export function createNotificationPresenter(): NativeNotificationPresenter {
  const listeners = new Set<(target: NotificationTarget) => void>();
  // A press that launches the app is both an event and the initial notification.
  const pressedDisplayIds = new Set<string>();
  let pendingTarget: NotificationTarget | null = null;

  function deliverPendingTarget() {
    const target = pendingTarget;
    if (target && listeners.size > 0) {
      pendingTarget = null;
      listeners.forEach(listener => listener(target));
    }
  }

  function handlePress(notification: Notification | undefined) {
    const { success, data } = dataSchema.safeParse(notification?.data);
    if (!success || pressedDisplayIds.has(data.displayId)) {
      return;
    }
    const { displayId, ...target } = data;
    pressedDisplayIds.add(displayId);
    pendingTarget = target;
    deliverPendingTarget();
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);

  return {
    display,
    handleEvent,
    onPress(listener) {
      listeners.add(listener);
      deliverPendingTarget();
      // Android reads it from the activity, which a headless start lacks.
      notifee
        .getInitialNotification()
        .then(initial => handlePress(initial?.notification));
      return () => listeners.delete(listener);
    },
  };
}
