import {
  MAX_MEDIA_PER_STEP,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  MAX_VIDEO_BYTES,
  MAX_VIDEO_DURATION_SEC,
} from '../../domain/limits';
import { findExceededLimit, type RejectionReason } from '../../domain/metadata';
import { formatByteSize, i18n } from '../../i18n';
import type { LibraryAsset } from '../../platform/files';
import { getAssetName } from './mediaLabels';

export type RefusalReason = RejectionReason | 'tooManyMedia';

/** An item that was not added to a step. */
export interface Refusal {
  name: string | null;
  reason: RefusalReason;
}

/** Checks what the library already knows. `capacity` is the room left in the step. */
export function findAssetRefusal(
  asset: LibraryAsset,
  capacity: number,
): Refusal | null {
  const reason =
    findExceededLimit(asset) ?? (capacity > 0 ? null : 'tooManyMedia');
  return reason && { name: getAssetName(asset), reason };
}

export function getRefusalName({ name }: Refusal): string {
  return name ?? i18n.t('steps:refusal.unnamed');
}

export function getRefusalReason({ reason }: Refusal): string {
  return i18n.t(`steps:refusal.reason.${reason}`, {
    maxPhotoSize: formatByteSize(MAX_PHOTO_BYTES),
    maxMegapixels: MAX_PHOTO_PIXELS / 1e6,
    maxVideoSize: formatByteSize(MAX_VIDEO_BYTES),
    maxMinutes: MAX_VIDEO_DURATION_SEC / 60,
    maxCount: MAX_MEDIA_PER_STEP,
  });
}
