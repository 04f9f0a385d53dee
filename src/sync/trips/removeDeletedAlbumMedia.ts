import type { SyncPage } from '../../api';
import type { SyncContext } from '../context';

/**
 * Removes the album files of the media that `page` deletes; call it before the
 * page is stored. A medium that a restored server merely lacks keeps its files,
 * which may be the last copy.
 */
export async function removeDeletedAlbumMedia(
  { mediaCache, tripCache }: SyncContext,
  { trip, steps, deletedStepIds }: SyncPage,
): Promise<void> {
  const changedStepIds = [...steps.map(step => step.id), ...deletedStepIds];
  if (changedStepIds.length === 0 || !(await mediaCache.hasAlbum(trip.id))) {
    return;
  }
  const cachedSteps = (await tripCache.loadContent(trip.id)).steps;
  const remainingIds = new Set(
    steps.flatMap(step => step.media.map(media => media.id)),
  );
  const deletedIds = changedStepIds
    .flatMap(stepId => cachedSteps.get(stepId)?.media ?? [])
    .map(media => media.id)
    .filter(mediaId => !remainingIds.has(mediaId));
  await mediaCache.removeAlbumMedia(trip.id, deletedIds);
}
