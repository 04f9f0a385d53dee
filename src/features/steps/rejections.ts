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

/** An item that was not added to a step. */
export interface Rejection {
  name: string | null;
  reason: RejectionReason | 'tooManyMedia';
}

/** Checks what the library already knows. `capacity` is the room left in the step. */
export function findAssetRejection(
  asset: LibraryAsset,
  capacity: number,
): Rejection | null {
  const reason =
    findExceededLimit(asset) ?? (capacity > 0 ? null : 'tooManyMedia');
  return reason && { name: getAssetName(asset), reason };
}

export function getRejectionName({ name }: Rejection): string {
  return name ?? i18n.t('steps:rejection.unnamed');
}

export function getRejectionReason({ reason }: Rejection): string {
  return i18n.t(`steps:rejection.reason.${reason}`, {
    maxPhotoSize: formatByteSize(MAX_PHOTO_BYTES),
    maxMegapixels: MAX_PHOTO_PIXELS / 1e6,
    maxVideoSize: formatByteSize(MAX_VIDEO_BYTES),
    maxMinutes: MAX_VIDEO_DURATION_SEC / 60,
    maxCount: MAX_MEDIA_PER_STEP,
  });
}
