import type {
  EditConflict,
  OutboxEntry,
  PendingMedia,
  StepDraft,
  StepSync,
} from '../sync';
import { useSyncSelector } from './useSyncClient';

export function useOutboxEntries(tripId?: string): OutboxEntry[] {
  return useSyncSelector(client => client.selectors.outbox.listEntries(tripId));
}

/** From 0 to 1. Every progress event re-renders the caller. */
export function useUploadProgress(mediaId: string): number {
  return useSyncSelector(client =>
    client.selectors.outbox.getUploadFraction(mediaId),
  );
}

/** Every progress event of the step re-renders the caller. */
export function useStepSync(tripId: string, stepId: string): StepSync {
  return useSyncSelector(client =>
    client.selectors.outbox.getStepSync(tripId, stepId),
  );
}

export function useStepDraft(stepId: string): StepDraft | null {
  return useSyncSelector(client => client.steps.getStepDraft(stepId));
}

export function usePendingMedia(stepId: string): PendingMedia[] {
  return useSyncSelector(client => client.steps.getPendingMedia(stepId));
}

export function useEditConflict(
  tripId: string,
  stepId: string,
): EditConflict | null {
  return useSyncSelector(client =>
    client.selectors.outbox.getEditConflict(tripId, stepId),
  );
}
