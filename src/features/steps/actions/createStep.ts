import { derivePlacement, findStopPlaceName } from '../../../domain/placement';
import { resolveCaptureTime } from '../../../domain/timeZones';
import { createId, type NewMedia, type SyncClient } from '../../../sync';
import { beginEditing, endEditing, reportRejections } from '../editorStore';
import { loadStep, type StepKey } from './loadStep';
import { getItemCapture, type ValidatedMedia } from './validateMedia';

async function storeStep(
  client: SyncClient,
  key: StepKey,
  items: NewMedia[],
): Promise<void> {
  const { tripId, stepId } = key;
  const { otherSteps } = await loadStep(client, key);
  const now = { type: 'instant', instantMs: Date.now() } as const;
  const placement = derivePlacement({
    captures: items.map(getItemCapture),
    currentTime: resolveCaptureTime(now, null),
    isTimeManual: false,
    manualPosition: null,
    otherSteps,
  });
  const placeName = findStopPlaceName({ id: stepId, ...placement }, otherSteps);
  const fields = { ...placement, placeName, text: '' };
  await client.steps.createStep(tripId, fields, { stepId, media: items });
}

/**
 * Stores a step, without media for an empty pick, and holds it for the editor
 * that the caller opens. Resolves to null when every item was refused.
 */
export async function createStepForEditing(
  client: SyncClient,
  tripId: string,
  { items, rejections }: ValidatedMedia,
): Promise<string | null> {
  if (items.length === 0 && rejections.length > 0) {
    reportRejections(rejections);
    return null;
  }
  const stepId = createId();
  beginEditing(client, stepId);
  try {
    await storeStep(client, { tripId, stepId }, items);
  } catch (error) {
    endEditing(stepId);
    throw error;
  }
  reportRejections(rejections, stepId);
  return stepId;
}

/** Stores one step for each pick, ready to be sent. Resolves to their ids. */
export async function createSteps(
  client: SyncClient,
  tripId: string,
  picks: ValidatedMedia[],
): Promise<string[]> {
  const stepIds: string[] = [];
  for (const { items } of picks.filter(pick => pick.items.length > 0)) {
    const stepId = createId();
    const releaseStep = client.steps.holdStep(stepId);
    await storeStep(client, { tripId, stepId }, items).finally(releaseStep);
    stepIds.push(stepId);
  }
  reportRejections(picks.flatMap(pick => pick.rejections));
  return stepIds;
}
