import type { FileSystem } from '../../../platform/files';
import type { CopiedMedia, MediaDetails, SyncClient } from '../../../sync';
import { isStepBeingEdited } from '../editorStore';
import { getAssetName } from '../mediaLabels';
import type { Rejection } from '../rejections';
import { deleteEmptyDraft } from './deleteEmptyDraft';
import {
  createMediaDetails,
  getItemCapture,
  inspectFile,
} from './validateMedia';
import { updatePlacement } from './updatePlacement';

/** Reads a copied original and updates its step. Resolves to null to refuse it. */
export async function inspectCopiedMedia(
  client: SyncClient,
  fileSystem: FileSystem,
  copied: CopiedMedia,
  onRejection: (rejection: Rejection) => void | Promise<void>,
): Promise<MediaDetails | null> {
  const { stepId, mediaId, source } = copied;
  const inspection = await inspectFile(fileSystem, copied.path);
  const details = inspection.ok
    ? createMediaDetails(inspection.metadata, getItemCapture({ source }))
    : null;
  await updatePlacement(client, copied, { inspected: { mediaId, details } });

  if (!inspection.ok) {
    const name =
      source.type === 'library'
        ? getAssetName(source.asset)
        : source.file.fileName;
    await onRejection({ name, reason: inspection.reason });
    if (!isStepBeingEdited(stepId)) {
      await deleteEmptyDraft(client, copied, mediaId);
    }
  }
  return details;
}
