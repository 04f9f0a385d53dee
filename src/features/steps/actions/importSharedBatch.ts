import { getDeviceDate, getLocalDate } from '../../../domain/days';
import { MAX_MEDIA_PER_STEP } from '../../../domain/limits';
import { findTripForDate, selectLeadCapture } from '../../../domain/placement';
import { resolveCaptureTime } from '../../../domain/timeZones';
import type { Trip } from '../../../domain/types';
import type {
  FileSystem,
  ImportedFile,
  SharedMediaBatch,
} from '../../../platform/files';
import type { Services } from '../../../platform/services';
import type { SyncClient } from '../../../sync';
import { createStepForEditing } from './createStep';
import type { StepKey } from './loadStep';
import { getItemCapture, validateFiles } from './validateMedia';

/** An import that the end of the process interrupted has taken the other files. */
async function listRemainingFiles(
  fileSystem: FileSystem,
  { files }: SharedMediaBatch,
): Promise<ImportedFile[]> {
  const byteSizes = await Promise.all(
    files.map(({ path }) => fileSystem.getByteSize(path)),
  );
  return files.filter((_, index) => byteSizes[index] !== null);
}

/**
 * Turns `batch` into a step of the trip whose dates match, held for the editor.
 * Resolves to null when no file was usable.
 */
export async function importSharedBatch(
  client: SyncClient,
  { fileSystem, sharedMedia }: Services,
  batch: SharedMediaBatch,
  trips: [Trip, ...Trip[]],
): Promise<StepKey | null> {
  const files = await listRemainingFiles(fileSystem, batch);
  const pick = await validateFiles(fileSystem, files, MAX_MEDIA_PER_STEP);
  const { captureTime, position } = selectLeadCapture(
    pick.items.map(getItemCapture),
  );
  const date = captureTime
    ? getLocalDate(resolveCaptureTime(captureTime, position))
    : getDeviceDate();
  const { id: tripId } = findTripForDate(trips, date) ?? trips[0];
  const stepId =
    files.length > 0 ? await createStepForEditing(client, tripId, pick) : null;
  await sharedMedia.removeBatch(batch.id);
  return stepId ? { tripId, stepId } : null;
}
