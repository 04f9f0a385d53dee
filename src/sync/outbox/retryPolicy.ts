import { isTransientCode } from '../../api';
import type { FailureCode } from '../types';
import { CLEARED_FAILURE, isSilent, type OutboxItem } from './items';
import type { Outbox } from './Outbox';

const MAX_ATTEMPT_COUNT = 10;
const BASE_RETRY_DELAY_MS = 5_000;
export const MAX_RETRY_DELAY_MS = 600_000;

export function computeRetryDelayMs(attemptCount: number): number {
  return Math.min(2 ** attemptCount * BASE_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
}

/** A library original can return, for example when iCloud is reachable again. */
export function isTransientFailure(code: FailureCode | null): boolean {
  return (
    code !== null && (code === 'file_unavailable' || isTransientCode(code))
  );
}

/** Counts an attempt, and either schedules the next one or marks the item failed. */
export function recordFailure(
  outbox: Outbox,
  itemId: string,
  errorCode: FailureCode,
  retryAfterMs = 0,
): Promise<void> {
  return outbox.applyChange(() => {
    const item = outbox.getItem(itemId);
    const isTransient = isTransientFailure(errorCode);
    if (!item) {
      return {};
    }
    if (isSilent(item) && !isTransient) {
      return { remove: [item] };
    }
    const attemptCount = item.attemptCount + 1;
    const isFailed = !isTransient || attemptCount >= MAX_ATTEMPT_COUNT;
    const delayMs = Math.max(
      computeRetryDelayMs(attemptCount),
      Math.min(retryAfterMs, MAX_RETRY_DELAY_MS),
    );
    const nextAttemptAtMs = isFailed ? null : Date.now() + delayMs;
    return {
      save: [
        {
          ...item,
          attemptCount,
          errorCode,
          isFailed,
          nextAttemptAtMs,
          acknowledgedEpoch: null,
        },
      ],
    };
  });
}

export function retryTransientFailures(
  outbox: Outbox,
  isMatch: (item: OutboxItem) => boolean = () => true,
): Promise<void> {
  return outbox.patchItems(
    item => isTransientFailure(item.errorCode) && isMatch(item),
    CLEARED_FAILURE,
  );
}
