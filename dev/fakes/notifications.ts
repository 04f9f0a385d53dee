import type { Unsubscribe } from '../../src/platform/device';
import type {
  NotificationPresenter,
  NotificationTarget,
  PushChannel,
  PushHandler,
  PushMessage,
  SystemNotification,
} from '../../src/platform/notifications';
import { Emitter } from './Emitter';

export class FakePushChannel implements PushChannel {
  private isRegistered = false;
  private readonly messages = new Emitter<PushMessage[]>();

  async register(): Promise<string> {
    this.isRegistered = true;
    return 'fake-push-token';
  }

  onMessage(handler: PushHandler): Unsubscribe {
    return this.messages.subscribe(handler);
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  async emitMessages(messages: PushMessage[]): Promise<void> {
    if (this.isRegistered) {
      await Promise.all(this.messages.emitValue(messages));
    }
  }
}

export class FakeNotificationPresenter implements NotificationPresenter {
  /** What the notification centre shows, oldest first. */
  displayed: SystemNotification[] = [];
  private readonly presses = new Emitter<NotificationTarget>();
  private initialTarget: NotificationTarget | null = null;

  async display(notification: SystemNotification): Promise<void> {
    this.displayed = [
      ...this.displayed.filter(({ id }) => id !== notification.id),
      notification,
    ];
  }

  onPress(listener: (target: NotificationTarget) => void): Unsubscribe {
    const { initialTarget } = this;
    this.initialTarget = null;
    if (initialTarget) {
      listener(initialTarget);
    }
    return this.presses.subscribe(listener);
  }

  /** A press before the first listener models a cold start. */
  pressNotification(target: NotificationTarget): void {
    if (this.presses.listenerCount === 0) {
      this.initialTarget = target;
    }
    this.presses.emitValue(target);
  }
}
