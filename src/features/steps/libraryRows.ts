import { groupAssetsByDate } from '../../domain/libraryAssets';
import type { LibraryAsset } from '../../platform/files';
import { TILE_COLUMN_COUNT } from './tileLayout';

export type LibraryRow =
  | { type: 'date'; key: string; date: string }
  | { type: 'assets'; key: string; assets: LibraryAsset[] };

export interface LibraryDay {
  date: string;
  /** Newest first. */
  assets: LibraryAsset[];
  rows: LibraryRow[];
}

function createDay(date: string, unsortedAssets: LibraryAsset[]): LibraryDay {
  const assetsById = new Map(unsortedAssets.map(asset => [asset.id, asset]));
  const assets = [...assetsById.values()].sort(
    (first, second) => second.createdAtMs - first.createdAtMs,
  );
  const rows: LibraryRow[] = [{ type: 'date', key: date, date }];
  for (let index = 0; index < assets.length; index += TILE_COLUMN_COUNT) {
    rows.push({
      type: 'assets',
      key: `${date}/${index}`,
      assets: assets.slice(index, index + TILE_COLUMN_COUNT),
    });
  }
  return { date, assets, rows };
}

/**
 * Returns `days`, newest first, with `page` merged in; only the days it touches
 * are rebuilt. Android pages are ordered by date added and may repeat an asset.
 */
export function mergeLibraryPage(
  days: readonly LibraryDay[],
  page: readonly LibraryAsset[],
): LibraryDay[] {
  const daysByDate = new Map(days.map(day => [day.date, day]));
  for (const [date, assets] of groupAssetsByDate(page)) {
    const knownAssets = daysByDate.get(date)?.assets ?? [];
    daysByDate.set(date, createDay(date, [...knownAssets, ...assets]));
  }
  return [...daysByDate.values()].sort((first, second) =>
    first.date < second.date ? 1 : -1,
  );
}
