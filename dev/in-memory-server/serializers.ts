import type {
  CommentRecord,
  Schemas,
  StepRecord,
  TripRecord,
} from '../../src/api';
import { computeRouteDistanceKm } from '../../src/domain/geometry';
import { isAuthor } from '../../src/domain/permissions';
import { groupStepsIntoStops } from '../../src/domain/stops';
import type { Caller } from './access';
import type {
  CommentRow,
  Database,
  MediaRow,
  StepRow,
  TripRow,
} from './database';
import { pickFields } from './pickFields';
import { findCoverMediaId, listMedia, listSteps } from './queries';

const MEDIA_COLOR = '#7a93a8';

function listStops(steps: StepRow[]) {
  return groupStepsIntoStops(
    steps.map(({ id, lat, lon }) => ({ id, position: { lat, lon } })),
  );
}

export function serializeTrip(database: Database, trip: TripRow): TripRecord {
  const { id, ownerId, createdAt } = trip;
  const steps = listSteps(database, id);
  const stops = listStops(steps);
  const coverMediaId = findCoverMediaId(database, steps);
  return {
    ...pickFields(trip, [
      'id',
      'title',
      'description',
      'startDate',
      'endDate',
      'ownerId',
      'revision',
      'createdAt',
    ]),
    updatedAt: createdAt,
    authors: Object.entries({ [ownerId]: true, ...trip.coauthors }).map(
      ([userId, isActive]) => ({
        id: userId,
        name: database.users.get(userId)?.name ?? '',
        isActive,
      }),
    ),
    stepCount: steps.length,
    stopCount: stops.length,
    distanceKm: computeRouteDistanceKm(stops.map(stop => stop.position)),
    coverMediaId,
    coverColor: coverMediaId && MEDIA_COLOR,
  };
}

function serializeMedia(media: MediaRow, caller: Caller): Schemas['Media'] {
  const {
    id,
    kind,
    order,
    processingState,
    byteSize,
    assetId = null,
    takenAt = null,
  } = media;
  const isReady = processingState === 'ready';
  return {
    id,
    kind,
    order,
    processingState,
    takenAt,
    width: isReady ? 1600 : null,
    height: isReady ? 1200 : null,
    durationSec: isReady && kind === 'video' ? 10 : null,
    dominantColor: isReady ? MEDIA_COLOR : null,
    ...(isAuthor(caller) && {
      assetId,
      byteSize,
      failureCode: processingState === 'failed' ? 'corrupt_file' : null,
    }),
  };
}

/** Clients derive stops themselves, so `stopId` is simply the step's own id. */
export function serializeStep(
  database: Database,
  step: StepRow,
  caller: Caller,
): StepRecord {
  const media = listMedia(database, step.id)
    .filter(row => isAuthor(caller) || row.processingState === 'ready')
    .map(row => serializeMedia(row, caller));
  return {
    ...pickFields(step, [
      'id',
      'tripId',
      'authorId',
      'lat',
      'lon',
      'placeName',
      'takenAt',
      'utcOffsetMinutes',
      'text',
      'createdAt',
      'revision',
    ]),
    stopId: step.id,
    media,
  };
}

export function serializeComment(comment: CommentRow): CommentRecord {
  return pickFields(comment, [
    'id',
    'stepId',
    'authorKind',
    'authorRef',
    'authorName',
    'text',
    'createdAt',
    'revision',
  ]);
}
