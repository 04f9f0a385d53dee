import type { Step } from '../../../domain/types';
import type { SyncClient } from '../../../sync';

export interface StepKey {
  tripId: string;
  stepId: string;
}

/** Reads the cache only. A trip that is gone has no steps. */
export async function loadStep(
  client: SyncClient,
  { tripId, stepId }: StepKey,
): Promise<{ step: Step | undefined; otherSteps: Step[] }> {
  const state = await client.trips.openTrip(tripId);
  const steps = state.status === 'ready' ? state.steps : [];
  return {
    step: steps.find(({ id }) => id === stepId),
    otherSteps: steps.filter(({ id }) => id !== stepId),
  };
}
