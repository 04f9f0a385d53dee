import type { SyncContext } from '../context';
import type { StepFields } from '../types';
import { getDeletionOf, queueDeletion } from './deletion';
import {
  CLEARED_FAILURE,
  filterItems,
  findItem,
  isPending,
  type OutboxItem,
} from './items';

export interface OutboxFilter {
  tripId?: string;
  stepId?: string;
}

export class OutboxCommands {
  constructor(
    private readonly context: SyncContext,
    /** Resolves when nothing more can be imported, sent or synced right now. */
    readonly flushOutbox: () => Promise<void>,
  ) {}

  retryItem(itemId: string): Promise<void> {
    return this.retryItems(item => item.id === itemId);
  }

  retryAll({ tripId, stepId }: OutboxFilter = {}): Promise<void> {
    return this.retryItems(
      item =>
        (!tripId || item.tripId === tripId) &&
        (!stepId || item.stepId === stepId),
    );
  }

  async discardItem(itemId: string): Promise<void> {
    const { outbox } = this.context;
    const item = outbox.getItem(itemId);
    if (!item) {
      return;
    }
    const deletion = getDeletionOf(item);
    const { accountId, tripTitle } = item;
    await (deletion
      ? queueDeletion(outbox, { accountId, tripTitle }, deletion)
      : outbox.removeItems(({ id }) => id === itemId));
  }

  /** Folds the refused edit and the edits behind it into one, based on the server's text. */
  resolveConflict(stepId: string, text: string): Promise<void> {
    const { outbox, tripCache } = this.context;
    // Read at once: a text that arrives later is one the author has not seen.
    const tripId = findItem(outbox.getItems(), 'updateStep', stepId)?.tripId;
    const serverStep = tripCache.getContent(tripId ?? '')?.steps.get(stepId);
    return outbox.applyChange(items => {
      const updates = filterItems(items, 'updateStep').filter(
        item => item.stepId === stepId && isPending(item),
      );
      const [conflict, ...laterUpdates] = updates;
      if (conflict?.errorCode !== 'edit_conflict') {
        return {};
      }
      const changes = updates.reduce<Partial<StepFields>>(
        (merged, update) => ({ ...merged, ...update.changes }),
        {},
      );
      const resolved = {
        ...conflict,
        ...CLEARED_FAILURE,
        wasAttempted: false,
        changes: { ...changes, text },
        previousText: serverStep?.text ?? conflict.previousText,
      };
      return { save: [resolved], remove: laterUpdates };
    });
  }

  private retryItems(isMatch: (item: OutboxItem) => boolean): Promise<void> {
    return this.context.outbox.patchItems(
      item =>
        isMatch(item) &&
        item.errorCode !== null &&
        item.errorCode !== 'edit_conflict',
      CLEARED_FAILURE,
    );
  }
}
