import type { Media, Step, Trip } from '../../domain/types';
import type { Identity } from '../accounts/Accounts';
import {
  getMediaKind,
  isPending,
  type OutboxItem,
  type UploadItem,
} from '../outbox/items';

function toMedia(item: UploadItem): Media {
  return {
    id: item.recordId,
    kind: getMediaKind(item),
    width: item.details?.width ?? null,
    height: item.details?.height ?? null,
    durationSec: item.details?.durationSec ?? null,
    takenAt: item.details?.takenAt ?? null,
    order: item.order,
    dominantColor: null,
    processingState: isPending(item) ? 'uploading' : 'processing',
    assetId: item.assetId,
    byteSize: item.byteSize ?? undefined,
  };
}

function applyMediaWrite(mediaList: Media[], item: OutboxItem): Media[] {
  const current = mediaList.find(media => media.id === item.recordId);
  const others = mediaList.filter(media => media !== current);
  switch (item.operation) {
    case 'uploadMedia':
      // The server knows a medium's size only after processing it.
      return current?.processingState === 'ready' ||
        current?.processingState === 'failed'
        ? mediaList
        : [...others, toMedia(item)];
    case 'updateMedia':
      return current
        ? [...others, { ...current, order: item.order }]
        : mediaList;
    case 'deleteMedia':
      return others;
    default:
      return mediaList;
  }
}

function applyStepWrite(step: Step | null, item: OutboxItem): Step | null {
  switch (item.operation) {
    case 'createStep': {
      const {
        stepId: id,
        tripId,
        accountId: authorId,
        createdAt,
        fields,
      } = item;
      return (
        step ?? {
          ...fields,
          id,
          tripId,
          authorId,
          createdAt,
          media: [],
          syncState: 'local',
        }
      );
    }
    case 'updateStep':
      return step && { ...step, ...item.changes };
    case 'deleteStep':
      return null;
    default:
      return step && { ...step, media: applyMediaWrite(step.media, item) };
  }
}

/** Returns the step as it will be once the server has applied `items`. */
export function applyStepWrites(
  cachedStep: Step | undefined,
  items: OutboxItem[],
): Step | null {
  const step = items.reduce(applyStepWrite, cachedStep ?? null);
  return (
    step && {
      ...step,
      media: [...step.media].sort((left, right) => left.order - right.order),
    }
  );
}

/** Returns the trip as it will be once the server has applied `items`. */
export function applyTripWrites(
  cachedTrip: Trip | undefined,
  items: OutboxItem[],
  owner: Identity,
): Trip | null {
  let trip = cachedTrip ?? null;
  for (const item of items) {
    if (item.operation === 'deleteTrip') {
      return null;
    }
    if (item.operation === 'saveTrip' && !item.isNew) {
      trip &&= { ...trip, ...item.fields };
    } else if (item.operation === 'saveTrip') {
      trip ??= {
        ...item.fields,
        id: item.tripId,
        ownerId: owner.id,
        authors: [{ id: owner.id, name: owner.name, isActive: true }],
        stepCount: 0,
        distanceKm: 0,
        coverMediaId: null,
        coverColor: null,
      };
    }
  }
  return trip;
}
