import type { MediaDetails, NewMedia } from '../../src/sync';
import type { FakeServices } from '../fakes';

type PhotoLibrary = FakeServices['photoLibrary'];

export const MEDIA_DETAILS: MediaDetails = {
  kind: 'photo',
  width: 4,
  height: 3,
  durationSec: null,
  takenAt: null,
  captureTime: null,
  position: null,
};

/** Adds an asset to `photoLibrary`, and returns it as a pick that needs no inspection. */
export function addLibraryMedia(
  photoLibrary: PhotoLibrary,
  assetFields: Parameters<PhotoLibrary['addAsset']>[0],
  details: Partial<MediaDetails> = {},
): NewMedia {
  const asset = photoLibrary.addAsset(assetFields);
  return {
    source: { type: 'library', asset },
    details: { ...MEDIA_DETAILS, kind: asset.kind, ...details },
  };
}
