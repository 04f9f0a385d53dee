import type { SyncPage } from '../../api';
import { canManageTrip } from '../../domain/permissions';
import type { Comment, Media, Step } from '../../domain/types';
import type { LibraryAsset } from '../../platform/files';
import type { Account } from '../accounts/Accounts';
import type { SyncContext } from '../context';
import { getPendingPath } from '../media/paths';
import { CLEARED_FAILURE, type OutboxItem, type Write } from '../outbox/items';
import { getDeletionOf, isDeletion } from '../outbox/deletion';
import { findLibraryAssets } from './findLibraryAssets';
import type { TripHeader } from './TripCache';
import { sortComments } from './tripContent';

const MANUAL_FLAGS = { isPositionManual: true, isTimeManual: true };

function createStepWrite(step: Step): Write {
  const { id, tripId, position, placeName, takenAt, utcOffsetMinutes, text } =
    step;
  const fields = { position, placeName, takenAt, utcOffsetMinutes, text };
  return {
    operation: 'createStep',
    tripId,
    stepId: id,
    recordId: id,
    fields,
    flags: MANUAL_FLAGS,
  };
}

function createUploadWrite(
  step: Step,
  media: Media,
  asset: LibraryAsset,
): Write {
  const { kind, width, height, durationSec, takenAt } = media;
  const source = { type: 'library', asset } as const;
  return {
    operation: 'uploadMedia',
    tripId: step.tripId,
    stepId: step.id,
    recordId: media.id,
    source,
    path: getPendingPath(media.id, source),
    order: media.order,
    assetId: media.assetId ?? null,
    byteSize: null,
    sha256: null,
    details: {
      kind,
      width,
      height,
      durationSec,
      takenAt,
      captureTime: null,
      position: null,
    },
  };
}

function createTripWrite({ id, trip }: TripHeader): Write {
  const { title, description, startDate, endDate } = trip;
  const fields = { title, description, startDate, endDate };
  return {
    operation: 'saveTrip',
    tripId: id,
    recordId: id,
    stepId: null,
    isNew: true,
    fields,
  };
}

function createCommentWrite(tripId: string, comment: Comment): Write {
  const { id, stepId, text } = comment;
  return { operation: 'comment', tripId, stepId, recordId: id, text };
}

function hasMedia(serverStep: Step | undefined, mediaId: string): boolean {
  return (
    serverStep?.media.some(
      media => media.id === mediaId && media.processingState !== 'uploading',
    ) ?? false
  );
}

/** Queues what a restored server lacks of the viewer's steps and comments, and reports the rest. */
export async function resendSetAsideRecords(
  context: SyncContext,
  account: Account,
  header: TripHeader,
  tripExists: boolean,
): Promise<void> {
  const { outbox, stores, tripCache } = context;
  const tripId = header.id;
  const owner = { accountId: account.id, tripTitle: header.trip.title };
  const { steps: serverSteps, comments: serverComments } =
    await tripCache.loadContent(tripId);
  const tripItems = outbox.getItems().filter(item => item.tripId === tripId);
  const deletedIds = new Set(
    tripItems.filter(isDeletion).map(item => item.recordId),
  );
  // The outbox itself sends these records again, or deletes them.
  const queuedIds = new Set([
    ...deletedIds,
    ...tripItems.filter(getDeletionOf).map(item => item.recordId),
  ]);
  const isStepKept = (stepId: string) =>
    !deletedIds.has(tripId) && !deletedIds.has(stepId);
  const steps = (await tripCache.readSetAsideSteps(tripId)).filter(({ id }) =>
    isStepKept(id),
  );
  const lostComments = (await tripCache.readSetAsideComments(tripId)).filter(
    ({ id, stepId }) => isStepKept(stepId) && !serverComments.has(id),
  );

  const lostSteps = steps.filter(step => !serverSteps.has(step.id));
  const lostMedia = steps.flatMap(step =>
    step.media
      .filter(
        ({ id, processingState }) =>
          processingState !== 'failed' && !queuedIds.has(id),
      )
      .filter(({ id }) => !hasMedia(serverSteps.get(step.id), id))
      .map(media => ({ step, media })),
  );
  const assets = await findLibraryAssets(
    context,
    lostMedia.map(({ media }) => media),
  );
  const writes = [
    ...(!tripExists && canManageTrip(account.viewer)
      ? [createTripWrite(header)]
      : []),
    ...lostSteps.map(createStepWrite),
    ...lostMedia.flatMap(({ step, media }) => {
      const asset = assets.get(media.id);
      return asset ? createUploadWrite(step, media, asset) : [];
    }),
    ...sortComments(lostComments).map(comment =>
      createCommentWrite(tripId, comment),
    ),
  ].filter(write => !queuedIds.has(write.recordId));

  // Either text may be the newer one, so the author chooses.
  const conflicts = steps.flatMap(({ id, text }): OutboxItem[] => {
    const serverText = serverSteps.get(id)?.text ?? text;
    if (serverText === text || tripItems.some(item => item.recordId === id)) {
      return [];
    }
    const ids = { tripId, stepId: id, recordId: id };
    const item = outbox.createItem(owner, {
      ...ids,
      operation: 'updateStep',
      changes: { text },
      previousText: serverText,
    });
    return [{ ...item, isFailed: true, errorCode: 'edit_conflict' }];
  });

  const missingMedia = lostMedia
    .filter(({ media }) => !assets.has(media.id))
    .map(({ step, media }) => ({
      stepId: step.id,
      placeName: step.placeName,
      takenAt: step.takenAt,
      kind: media.kind,
    }));
  if (lostSteps.length > 0 || missingMedia.length > 0) {
    const report = {
      tripId,
      tripTitle: header.trip.title,
      resentStepCount: lostSteps.length,
      missingMedia,
    };
    await stores.restoreReports.updateState(reports => ({
      ...reports,
      [tripId]: report,
    }));
  }
  await outbox.applyChange(() => ({
    save: [
      ...writes.map(write => outbox.createItem(owner, write)),
      ...conflicts,
    ],
  }));
  await outbox.patchItems(
    item => item.tripId === tripId && item.errorCode === 'not_found',
    CLEARED_FAILURE,
  );
  await tripCache.finishRestore(tripId);
}

/** A comment fails while its step is missing, which only the step's author can resend. */
export function retryCommentsOfReturnedSteps(
  { outbox }: SyncContext,
  page: SyncPage,
): Promise<void> {
  return outbox.patchItems(
    item =>
      item.operation === 'comment' &&
      item.errorCode === 'not_found' &&
      page.steps.some(({ id }) => id === item.stepId),
    CLEARED_FAILURE,
  );
}
