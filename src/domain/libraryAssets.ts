import type { LibraryAsset } from '../platform/files';
import { getLocalDate, MS_PER_MINUTE } from './days';
import { groupBy } from './groupBy';
import {
  type OffsetReference,
  QUARTER_HOUR_MS,
  resolveCaptureTime,
} from './timeZones';
import type { Step, Trip, ZonedTime } from './types';

const MS_PER_HOUR = 60 * MS_PER_MINUTE;
/** UTC offsets run from -12:00 to +14:00. */
const MAX_WEST_OFFSET_MS = 12 * MS_PER_HOUR;
const MAX_EAST_OFFSET_MS = 14 * MS_PER_HOUR;
/** Files store whole seconds, and libraries milliseconds. */
const TIME_TOLERANCE_MS = 2000;

export interface TimeRange {
  fromMs: number;
  toMs: number;
}

export function getAssetTime(
  asset: LibraryAsset,
  references: readonly OffsetReference[] = [],
): ZonedTime {
  const time = { type: 'instant', instantMs: asset.createdAtMs } as const;
  return resolveCaptureTime(time, asset.position, references);
}

/** Covers every instant whose local date, in any time zone, is one of the trip's. */
export function getTripTimeRange(
  trip: Pick<Trip, 'startDate' | 'endDate'>,
  today: string,
): TimeRange {
  const endMs = Date.parse(trip.endDate ?? today) + 24 * MS_PER_HOUR;
  return {
    fromMs: Date.parse(trip.startDate) - MAX_EAST_OFFSET_MS,
    toMs: endMs + MAX_WEST_OFFSET_MS,
  };
}

/** Days are in date order; each keeps the order of `assets`. */
export function groupAssetsByDate(
  assets: readonly LibraryAsset[],
  references: readonly OffsetReference[] = [],
): [date: string, assets: LibraryAsset[]][] {
  const assetsByDate = groupBy(assets, asset =>
    getLocalDate(getAssetTime(asset, references)),
  );
  return [...assetsByDate].sort(([first], [second]) =>
    first < second ? -1 : 1,
  );
}

/**
 * The library and the app may read a file without an offset in different time
 * zones, and a video's time may be that of its first or its last frame.
 */
function isSameCaptureTime(asset: LibraryAsset, takenAtMs: number): boolean {
  const differenceMs = Math.abs(asset.createdAtMs - takenAtMs);
  const zoneShiftMs =
    Math.round(differenceMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  return (
    zoneShiftMs <= MAX_WEST_OFFSET_MS + MAX_EAST_OFFSET_MS &&
    Math.abs(differenceMs - zoneShiftMs) <=
      TIME_TOLERANCE_MS + (asset.durationSec ?? 0) * 1000
  );
}

/**
 * Returns a test for assets that one of `steps` already holds. A medium that was
 * shared in, or added before a reinstall, matches by byte size and capture time.
 */
export function createAddedAssetMatcher(
  steps: readonly Pick<Step, 'media'>[],
  installationId: string,
): (asset: LibraryAsset) => boolean {
  const idPrefix = `${installationId}:`;
  const libraryIds = new Set<string>();
  const timesByByteSize = new Map<number | null, number[]>();
  for (const { assetId, byteSize, takenAt } of steps.flatMap(
    step => step.media,
  )) {
    if (assetId?.startsWith(idPrefix)) {
      libraryIds.add(assetId.slice(idPrefix.length));
    } else if (byteSize && takenAt) {
      const times = timesByByteSize.get(byteSize) ?? [];
      timesByByteSize.set(byteSize, [...times, Date.parse(takenAt)]);
    }
  }
  return asset =>
    libraryIds.has(asset.id) ||
    (timesByByteSize.get(asset.byteSize) ?? []).some(takenAtMs =>
      isSameCaptureTime(asset, takenAtMs),
    );
}
