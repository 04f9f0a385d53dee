import type { MediaKind } from '../../domain/types';
import { i18n } from '../../i18n';
import type { LibraryAsset } from '../../platform/files';

export function getAssetName(asset: LibraryAsset): string {
  return asset.fileName ?? i18n.t(`steps:kind.${asset.kind}`);
}

/** "3 photos", "1 video" or "4 photos and videos". */
export function formatMediaCount(
  media: readonly { kind: MediaKind }[],
): string {
  const firstKind = media[0]?.kind ?? 'photo';
  const isMixed = media.some(({ kind }) => kind !== firstKind);
  return i18n.t(`steps:count.${isMixed ? 'mixed' : firstKind}`, {
    count: media.length,
  });
}
