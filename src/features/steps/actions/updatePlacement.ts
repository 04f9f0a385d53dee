import {
  derivePlacement,
  findStopPlaceName,
  type Placement,
} from '../../../domain/placement';
import { isSamePosition } from '../../../domain/positions';
import type { Position, Step } from '../../../domain/types';
import type { PendingMedia, StepFields, SyncClient } from '../../../sync';
import { loadStep, type StepKey } from './loadStep';

interface PlacementOptions {
  /** The author's new choice; null hands the position back to the media. */
  manualPosition?: Position | null;
  /** Replaces the stored list while an inspection's result is not stored yet. */
  media?: PendingMedia[];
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

/**
 * Derives the position, time and place name of an unsent step from its media
 * and the author's choices. A sent step changes only by `manualPosition`.
 */
export async function updatePlacement(
  client: SyncClient,
  key: StepKey,
  options: PlacementOptions = {},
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

  const {
    manualPosition = draft.isPositionManual ? step.position : null,
    media = client.steps.getPendingMedia(stepId),
  } = options;
  const placement = derivePlacement({
    captures: media.flatMap(({ details }) => details ?? []),
    currentTime: step,
    isTimeManual: draft.isTimeManual,
    manualPosition,
    otherSteps,
  });
  // The library's position stands in until the remaining files have been read.
  if (media.some(({ details }) => !details)) {
    placement.position ??= step.position;
  }
  await client.steps.updateStep(tripId, stepId, {
    ...placement,
    ...getPlaceNameChange(step, placement, otherSteps),
    isPositionManual: manualPosition !== null,
  });
}
