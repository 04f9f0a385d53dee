import { groupBy } from '../../domain/groupBy';
import type { SyncContext } from '../context';
import {
  filterItems,
  getMediaKind,
  isPending,
  type OutboxItem,
  type UploadItem,
} from './items';

const PRIORITY = { smallWrite: 0, firstPhoto: 1, otherPhoto: 2, video: 3 };

/** Returns the first photo of each step that has no photo on the server yet. */
function findFirstPhotos(context: SyncContext): Set<OutboxItem> {
  const photos = filterItems(context.outbox.getItems(), 'uploadMedia').filter(
    item => getMediaKind(item) === 'photo' && !item.isFailed,
  );
  const isUploaded = (photo: UploadItem) =>
    !isPending(photo) ||
    context.tripCache
      .getContent(photo.tripId)
      ?.steps.get(photo.stepId)
      ?.media.some(
        media => media.kind === 'photo' && media.processingState === 'ready',
      );
  return new Set(
    [...groupBy(photos, photo => photo.stepId).values()]
      .filter(stepPhotos => !stepPhotos.some(isUploaded))
      .map(stepPhotos =>
        stepPhotos.reduce((first, photo) =>
          photo.order < first.order ? photo : first,
        ),
      ),
  );
}

/** Items of equal priority keep their order. */
export function sortBySendOrder(
  context: SyncContext,
  items: OutboxItem[],
): OutboxItem[] {
  const firstPhotos = findFirstPhotos(context);
  const getPriority = (item: OutboxItem) => {
    if (item.operation !== 'uploadMedia') {
      return PRIORITY.smallWrite;
    }
    if (getMediaKind(item) === 'video') {
      return PRIORITY.video;
    }
    return firstPhotos.has(item) ? PRIORITY.firstPhoto : PRIORITY.otherPhoto;
  };
  return [...items].sort(
    (left, right) => getPriority(left) - getPriority(right),
  );
}
