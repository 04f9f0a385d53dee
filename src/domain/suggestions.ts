import type { LibraryAsset } from '../platform/files';
import {
  getDayNumber,
  getLocalDate,
  getLocalTimeMs,
  MS_PER_MINUTE,
} from './days';
import { computeDistanceKm } from './geometry';
import { getAssetTime } from './libraryAssets';
import { MAX_MEDIA_PER_STEP } from './limits';
import { STOP_RADIUS_KM } from './stops';
import { createOffsetReferences } from './timeZones';
import type { Trip, ZonedTime } from './types';

const MAX_GAP_MS = 180 * MS_PER_MINUTE;

export type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

/** Assets of one time and place, which make one step. */
export interface SuggestionGroup {
  id: string;
  date: string;
  dayNumber: number;
  period: DayPeriod;
  /** Oldest first. */
  assets: LibraryAsset[];
}

interface SuggestionInput {
  /** In any order, possibly with repeats and with dates outside the trip. */
  assets: readonly LibraryAsset[];
  trip: Pick<Trip, 'startDate' | 'endDate'>;
  /** Give their UTC offsets to assets without a position. */
  steps: readonly ZonedTime[];
  today: string;
}

function getDayPeriod(time: ZonedTime): DayPeriod {
  const hour = new Date(getLocalTimeMs(time)).getUTCHours();
  if (hour < 5 || hour >= 22) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

function canJoinGroup(group: SuggestionGroup, asset: LibraryAsset): boolean {
  const lastMs = group.assets.at(-1)?.createdAtMs ?? asset.createdAtMs;
  const groupPosition = group.assets.find(({ position }) => position)?.position;
  const isNearby =
    !groupPosition ||
    !asset.position ||
    computeDistanceKm(groupPosition, asset.position) <= STOP_RADIUS_KM;
  return (
    isNearby &&
    asset.createdAtMs - lastMs <= MAX_GAP_MS &&
    group.assets.length < MAX_MEDIA_PER_STEP
  );
}

/** Groups the assets whose local date is one of the trip's, oldest first. */
export function groupSuggestions(input: SuggestionInput): SuggestionGroup[] {
  const { startDate, endDate } = input.trip;
  const references = createOffsetReferences(input.steps);
  const assetsById = new Map(input.assets.map(asset => [asset.id, asset]));
  const sortedAssets = [...assetsById.values()].sort(
    (first, second) => first.createdAtMs - second.createdAtMs,
  );
  const groups: SuggestionGroup[] = [];
  for (const asset of sortedAssets) {
    const time = getAssetTime(asset, references);
    const date = getLocalDate(time);
    const dayNumber = getDayNumber(date, startDate);
    if (dayNumber === null || date > (endDate ?? input.today)) {
      continue;
    }
    const lastGroup = groups.at(-1);
    if (lastGroup?.date === date && canJoinGroup(lastGroup, asset)) {
      lastGroup.assets.push(asset);
    } else {
      const period = getDayPeriod(time);
      groups.push({ id: asset.id, date, dayNumber, period, assets: [asset] });
    }
  }
  return groups;
}
