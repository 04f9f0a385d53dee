import type { Services } from '../../platform/services';
import { getSyncClient } from '../../sync';
import { buildSystemNotifications } from './grouping';

const subscribedServices = new WeakSet<Services>();

/**
 * Displays push messages for the rest of the process. The headless task and the
 * app can share a process, so a second call with the same `services` does nothing.
 */
export function startSystemNotifications(services: Services): void {
  if (subscribedServices.has(services)) {
    return;
  }
  subscribedServices.add(services);
  const { notifications } = getSyncClient(services);

  notifications.pushChannel.onMessage(async messages => {
    const inbox = notifications.listNotifications();
    // A refused display must not stop a background sync: the inbox has the message.
    await Promise.allSettled(
      buildSystemNotifications(messages, inbox).map(notification =>
        services.notificationPresenter.display(notification),
      ),
    );
  });
}
