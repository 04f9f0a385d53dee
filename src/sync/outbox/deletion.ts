import {
  isNewTrip,
  type ItemOwner,
  type OutboxItem,
  type Write,
} from './items';
import type { Outbox } from './Outbox';
import { isTransientFailure } from './retryPolicy';

export type Deletion = Extract<
  Write,
  { operation: 'deleteTrip' | 'deleteStep' | 'deleteMedia' | 'deleteComment' }
>;

export function isDeletion(item: OutboxItem): boolean {
  return item.operation.startsWith('delete');
}

/** Returns the write that undoes a creation, or null for any other item. */
export function getDeletionOf(item: OutboxItem): Deletion | null {
  const ids = { tripId: item.tripId, recordId: item.recordId };
  switch (item.operation) {
    case 'createStep':
      return { ...ids, operation: 'deleteStep', stepId: item.stepId };
    case 'uploadMedia':
      return { ...ids, operation: 'deleteMedia', stepId: item.stepId };
    case 'comment':
      return { ...ids, operation: 'deleteComment', stepId: null };
    default:
      return isNewTrip(item)
        ? { ...ids, operation: 'deleteTrip', stepId: null }
        : null;
  }
}

function mayExistOnServer(creation: OutboxItem): boolean {
  const wasRefused =
    creation.isFailed && !isTransientFailure(creation.errorCode);
  // An upload registers its medium before the request that can be refused.
  return (
    creation.wasAttempted &&
    (!wasRefused || creation.operation === 'uploadMedia')
  );
}

function belongsToRecord(
  item: OutboxItem,
  accountId: string,
  recordId: string,
): boolean {
  return (
    item.accountId === accountId &&
    [item.recordId, item.stepId, item.tripId].includes(recordId)
  );
}

/** Finishes each `queueDeletion` that the end of the process interrupted. */
export function removeSupersededItems(outbox: Outbox): Promise<void> {
  const deletions = outbox.getItems().filter(isDeletion);
  return outbox.removeItems(item =>
    deletions.some(
      ({ accountId, recordId, sequence }) =>
        item.sequence < sequence && belongsToRecord(item, accountId, recordId),
    ),
  );
}

/** Replaces the items of a record and of its children with the deletion. */
export function queueDeletion(
  outbox: Outbox,
  owner: ItemOwner,
  deletion: Deletion,
): Promise<void> {
  const { recordId } = deletion;
  return outbox.applyChange(items => {
    const remove = items.filter(item =>
      belongsToRecord(item, owner.accountId, recordId),
    );
    const creation = remove.find(
      item => item.recordId === recordId && getDeletionOf(item),
    );
    const needsRequest = !creation || mayExistOnServer(creation);
    // Children go first, so an interruption leaves none without its parent.
    return {
      save: needsRequest ? [outbox.createItem(owner, deletion)] : [],
      remove: remove.reverse(),
    };
  });
}
