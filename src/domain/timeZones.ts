import lookUpTimeZone from '@photostructure/tz-lookup';

import { MS_PER_MINUTE } from './days';
import type { CaptureTime } from './metadata/types';
import type { Position, ZonedTime } from './types';

/** Every current time zone changes its offset on a multiple of this interval. */
export const QUARTER_HOUR_MS = 15 * MS_PER_MINUTE;

/** An instant whose UTC offset is known, from another medium or step. */
export interface OffsetReference {
  instantMs: number;
  utcOffsetMinutes: number;
}

// Intl calls cross into native code under Hermes, and Suggestions needs thousands.
const zoneFormatters = new Map<string, Intl.DateTimeFormat | null>();
const zoneOffsets = new Map<string, number>();

/** Returns null for a zone that is newer than the phone's time zone database. */
function createZoneFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return null;
  }
}

function getZoneOffset(timeZone: string, instantMs: number): number | null {
  if (!zoneFormatters.has(timeZone)) {
    zoneFormatters.set(timeZone, createZoneFormatter(timeZone));
  }
  const formatter = zoneFormatters.get(timeZone);
  if (!formatter) {
    return null;
  }
  const startMs = Math.floor(instantMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  const key = `${timeZone}/${startMs}`;
  let offset = zoneOffsets.get(key);
  if (offset === undefined) {
    const fields = formatter.format(startMs).split(/\D+/).map(Number);
    const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = fields;
    // With `hour12: false`, en-US prints the hour after midnight as 24.
    const clockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
    offset = (clockMs - startMs) / MS_PER_MINUTE;
    zoneOffsets.set(key, offset);
  }
  return offset;
}

function findNearestOffset(
  sortedReferences: readonly OffsetReference[],
  instantMs: number,
): number | null {
  let low = 0;
  let high = sortedReferences.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const earlierMs = sortedReferences[middle]?.instantMs ?? 0;
    const laterMs = sortedReferences[middle + 1]?.instantMs ?? 0;
    if (instantMs <= (earlierMs + laterMs) / 2) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return sortedReferences[low]?.utcOffsetMinutes ?? null;
}

/** Returns `times` in the sorted form that `resolveCaptureTime` takes. */
export function createOffsetReferences(
  times: readonly ZonedTime[],
): OffsetReference[] {
  return times
    .map(({ takenAt, utcOffsetMinutes }) => ({
      instantMs: Date.parse(takenAt),
      utcOffsetMinutes,
    }))
    .sort((first, second) => first.instantMs - second.instantMs);
}

function createZonedTime(instantMs: number, offset: number): ZonedTime {
  return {
    takenAt: new Date(instantMs).toISOString(),
    utcOffsetMinutes: offset,
  };
}

/**
 * Completes `time` with the first known UTC offset: its own, that of the time
 * zone at `position`, that of the reference nearest in time, or the device's.
 */
export function resolveCaptureTime(
  time: CaptureTime,
  position: Position | null,
  references: readonly OffsetReference[] = [],
): ZonedTime {
  if (time.type === 'zoned') {
    return createZonedTime(time.instantMs, time.utcOffsetMinutes);
  }
  const timeZone = position && lookUpTimeZone(position.lat, position.lon);
  const getOffset = (instantMs: number): number =>
    (timeZone ? getZoneOffset(timeZone, instantMs) : null) ??
    findNearestOffset(references, instantMs) ??
    0 - new Date(instantMs).getTimezoneOffset();
  if (time.type === 'instant') {
    return createZonedTime(time.instantMs, getOffset(time.instantMs));
  }
  // The offset depends on the instant; the second pass is right around a clock change.
  const estimateMs = time.clockMs - getOffset(time.clockMs) * MS_PER_MINUTE;
  const offset = getOffset(estimateMs);
  return createZonedTime(time.clockMs - offset * MS_PER_MINUTE, offset);
}
