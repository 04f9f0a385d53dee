import { runInBackground } from '../util/tasks';
import type { Outbox } from './Outbox';
import { MAX_RETRY_DELAY_MS } from './retryPolicy';

/** Ends the backoff of each outbox item when its delay has passed. */
export class RetryTimer {
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly outbox: Outbox) {}

  scheduleTimer(): void {
    this.cancelTimer();
    const dueAtMs = this.outbox
      .getItems()
      .reduce(
        (earliest, item) =>
          Math.min(earliest, item.nextAttemptAtMs ?? Infinity),
        Infinity,
      );
    if (dueAtMs === Infinity) {
      return;
    }
    const endBackoff = () =>
      this.outbox.patchItems(
        item => (item.nextAttemptAtMs ?? Infinity) <= dueAtMs,
        { nextAttemptAtMs: null },
      );
    const delayMs = Math.max(0, dueAtMs - Date.now());
    const wasClockSetBack = delayMs > MAX_RETRY_DELAY_MS;
    this.timer = setTimeout(
      () => runInBackground(endBackoff()),
      wasClockSetBack ? 0 : delayMs,
    );
  }

  cancelTimer(): void {
    clearTimeout(this.timer);
  }
}
