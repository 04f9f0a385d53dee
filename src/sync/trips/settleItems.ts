import type { SyncContext } from '../context';
import type { MediaLoader } from '../media/MediaLoader';
import { findItem, type OutboxItem } from '../outbox/items';
import { recordFailure } from '../outbox/retryPolicy';
import type { FailureCode } from '../types';

function toFailureCode(
  processingFailureCode: string | null | undefined,
): FailureCode {
  const exceedsLimit =
    processingFailureCode === 'too_large' ||
    processingFailureCode === 'too_long';
  return exceedsLimit ? 'limit_exceeded' : 'validation_error';
}

/**
 * Removes the writes that the server had accepted before a sync began, since
 * the cache now holds their result. An upload keeps its file until it is ready.
 */
export async function settleItems(
  context: SyncContext,
  mediaLoader: MediaLoader,
  acknowledgedItems: OutboxItem[],
  epoch: string,
): Promise<void> {
  const { outbox, tripCache } = context;
  const settledIds = new Set<string>();
  const readyUploads: OutboxItem[] = [];
  for (const item of acknowledgedItems) {
    if (item.acknowledgedEpoch !== epoch) {
      // The backup that was restored since may not contain this write.
      await outbox.patchItem(item, { acknowledgedEpoch: null });
    } else if (item.operation !== 'uploadMedia') {
      settledIds.add(item.id);
    } else {
      const { steps } = await tripCache.loadContent(item.tripId);
      const media = steps
        .get(item.stepId)
        ?.media.find(({ id }) => id === item.recordId);
      if (!media) {
        settledIds.add(item.id);
      } else if (media.processingState === 'ready') {
        settledIds.add(item.id);
        readyUploads.push(item);
      } else if (media.processingState === 'failed') {
        await recordFailure(outbox, item.id, toFailureCode(media.failureCode));
      } else if (media.processingState === 'uploading') {
        await recordFailure(outbox, item.id, 'server_error');
      }
    }
  }

  await outbox.removeItems(item => settledIds.has(item.id));
  // The author's own photos stay visible offline once their originals are gone.
  for (const { tripId, recordId } of readyUploads) {
    mediaLoader.prefetchMedia(tripId, recordId, 'thumbnail');
  }
}

/** A conflict over a step that was deleted since has no second text to choose. */
export async function failConflictsOfDeletedSteps(
  { outbox, tripCache }: SyncContext,
  tripId: string,
): Promise<void> {
  const isConflict = (item: OutboxItem) =>
    item.tripId === tripId && item.errorCode === 'edit_conflict';
  if (outbox.getItems().some(isConflict)) {
    const { steps } = await tripCache.loadContent(tripId);
    const isDeleted = (stepId: string) =>
      !steps.has(stepId) && !findItem(outbox.getItems(), 'createStep', stepId);
    await outbox.patchItems(
      item => isConflict(item) && isDeleted(item.recordId),
      { errorCode: 'not_found' },
    );
  }
}
