import type { SyncClient } from '../../../sync';
import { loadStep, type StepKey } from './loadStep';

/** Deletes an unsent step that has no text, name, pin or medium but `ignoredMediaId`. */
export async function deleteEmptyDraft(
  client: SyncClient,
  key: StepKey,
  ignoredMediaId?: string,
): Promise<void> {
  const { step } = await loadStep(client, key);
  const draft = client.steps.getStepDraft(key.stepId);
  if (
    !step ||
    !draft ||
    draft.isPositionManual ||
    step.text ||
    step.placeName
  ) {
    return;
  }
  if (step.media.every(({ id }) => id === ignoredMediaId)) {
    await client.steps.deleteStep(key.tripId, key.stepId);
  }
}
