import { groupBy } from '../../domain/groupBy';
import type { Media } from '../../domain/types';
import type { LibraryAsset } from '../../platform/files';
import type { SyncContext } from '../context';

const LIBRARY_PAGE_SIZE = 1000;
// A library may read a file's local time in any time zone.
const MAX_TIME_DIFFERENCE_MS = 26 * 3_600_000;

export function buildAssetId(
  installationId: string,
  libraryId: string,
): string {
  return `${installationId}:${libraryId}`;
}

/** Without library permission, no asset is listed. */
async function listAllAssets(context: SyncContext): Promise<LibraryAsset[]> {
  const { permissions, photoLibrary } = context.services;
  const status = await permissions.checkPermission('photoLibrary');
  const assets: LibraryAsset[] = [];
  let hasMore = status === 'granted' || status === 'limited';
  let cursor: string | undefined;
  while (hasMore) {
    const page = await photoLibrary.listAssets({
      limit: LIBRARY_PAGE_SIZE,
      cursor,
    });
    assets.push(...page.assets);
    cursor = page.nextCursor ?? undefined;
    hasMore = cursor !== undefined;
  }
  return assets;
}

/** Maps media ids to library assets, by asset id or else by size and capture time. */
export async function findLibraryAssets(
  context: SyncContext,
  mediaList: Media[],
): Promise<Map<string, LibraryAsset>> {
  const assets = mediaList.length > 0 ? await listAllAssets(context) : [];
  const { installationId } = context.device.getState();
  const assetsById = new Map(
    assets.map(asset => [buildAssetId(installationId, asset.id), asset]),
  );
  const assetsBySize = groupBy(assets, asset => asset.byteSize);
  const matches = new Map<string, LibraryAsset>();
  for (const { id, assetId, byteSize, takenAt } of mediaList) {
    const takenAtMs = Date.parse(takenAt ?? '');
    const asset =
      assetsById.get(assetId ?? '') ??
      assetsBySize
        .get(byteSize ?? -1)
        ?.find(
          ({ createdAtMs }) =>
            Math.abs(createdAtMs - takenAtMs) <= MAX_TIME_DIFFERENCE_MS,
        );
    if (asset) {
      matches.set(id, asset);
    }
  }
  return matches;
}
