import {
  derivePlacement,
  findStopPlaceName,
  type Placement,
} from '../../../domain/placement';
import { isSamePosition } from '../../../domain/positions';
import type { Position, Step, ZonedTime } from '../../../domain/types';
import { SerialQueue } from '../../../store';
import type {
  MediaDetails,
  PendingMedia,
  StepFields,
  SyncClient,
} from '../../../sync';
import { loadStep, type StepKey } from './loadStep';

interface PlacementOptions {
  /** The author's new choice; null hands the position back to the media. */
  manualPosition?: Position | null;
  /** An inspection's result that is not stored yet; null `details` is a rejection. */
  inspected?: Pick<PendingMedia, 'mediaId' | 'details'>;
}

// An inspection must not read the step before a choice and write it after.
const placementWrites = new SerialQueue();

function listMediaDetails(
  media: PendingMedia[],
  inspected: PlacementOptions['inspected'],
): (MediaDetails | null)[] {
  return media.flatMap(({ mediaId, details }) =>
    mediaId === inspected?.mediaId ? (inspected.details ?? []) : details,
  );
}

/** A prefilled place name follows the position; a typed one stays. */
function getPlaceNameChange(
  step: Step,
  placement: Placement,
  otherSteps: Step[],
): Partial<StepFields> {
  if (isSamePosition(step.position, placement.position)) {
    return {};
  }
  const isTyped =
    step.placeName !== null &&
    step.placeName !== findStopPlaceName(step, otherSteps);
  return isTyped
    ? {}
    : { placeName: findStopPlaceName({ ...step, ...placement }, otherSteps) };
}

async function writePlacement(
  client: SyncClient,
  key: StepKey,
  options: PlacementOptions,
): Promise<void> {
  const { tripId, stepId } = key;
  const { step, otherSteps } = await loadStep(client, key);
  if (!step) {
    return;
  }
  const draft = client.steps.getStepDraft(stepId);
  if (!draft) {
    if (options.manualPosition) {
      const position = options.manualPosition;
      await client.steps.updateStep(tripId, stepId, { position });
    }
    return;
  }

  const { manualPosition = draft.isPositionManual ? step.position : null } =
    options;
  const mediaDetails = listMediaDetails(
    client.steps.getPendingMedia(stepId),
    options.inspected,
  );
  const placement = derivePlacement({
    captures: mediaDetails.filter(details => details !== null),
    currentTime: step,
    isTimeManual: draft.isTimeManual,
    manualPosition,
    otherSteps,
  });
  // The library's position stands in until the remaining files have been read.
  if (mediaDetails.includes(null)) {
    placement.position ??= step.position;
  }
  await client.steps.updateStep(tripId, stepId, {
    ...placement,
    ...getPlaceNameChange(step, placement, otherSteps),
    isPositionManual: manualPosition !== null,
  });
}

/**
 * Derives the position, time and place name of an unsent step from its media
 * and the author's choices. A sent step changes only by `manualPosition`.
 */
export function updatePlacement(
  client: SyncClient,
  key: StepKey,
  options: PlacementOptions = {},
): Promise<void> {
  return placementWrites.enqueue(() => writePlacement(client, key, options));
}

export function setManualTime(
  client: SyncClient,
  { tripId, stepId }: StepKey,
  time: ZonedTime,
): Promise<void> {
  return placementWrites.enqueue(() =>
    client.steps.updateStep(tripId, stepId, { ...time, isTimeManual: true }),
  );
}
