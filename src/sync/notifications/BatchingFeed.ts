import type { Unsubscribe } from '../../platform/device';
import type {
  NotificationFeed,
  PushHandler,
  PushMessage,
} from '../../platform/notifications';
import { runInBackground } from '../util/tasks';

export const BATCH_DELAY_MS = 2_000;

/** Delivers a burst of messages in one call, once none has come for `BATCH_DELAY_MS`. */
export class BatchingFeed implements NotificationFeed {
  private readonly handlers = new Set<PushHandler>();
  private messages: PushMessage[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  subscribe(handler: PushHandler): Unsubscribe {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  addMessages(messages: PushMessage[]): void {
    if (messages.length > 0 && this.handlers.size > 0) {
      this.messages.push(...messages);
      clearTimeout(this.timer);
      this.timer = setTimeout(
        () => runInBackground(this.flushMessages()),
        BATCH_DELAY_MS,
      );
    }
  }

  async flushMessages(): Promise<void> {
    clearTimeout(this.timer);
    const messages = this.messages;
    this.messages = [];
    if (messages.length > 0) {
      await Promise.all([...this.handlers].map(handler => handler(messages)));
    }
  }
}
