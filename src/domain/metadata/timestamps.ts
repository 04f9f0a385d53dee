import { MS_PER_MINUTE } from '../days';
import type { CaptureTime } from './types';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;
const MIN_YEAR = 1900;
const UNSET_CLOCK_RANGE_MS = 48 * 60 * MS_PER_MINUTE;

const TIMESTAMP_PATTERN =
  /^(\d{4})[:/-](\d\d)[:/-](\d\d)[ T](\d\d):(\d\d)(?::(\d\d))?(?:\.\d+)?(.*)$/;

/** A device whose clock was never set reports the first days of 1970. */
export function isPlausibleTime(epochMs: number): boolean {
  const year = new Date(epochMs).getUTCFullYear();
  return (
    Math.abs(epochMs) > UNSET_CLOCK_RANGE_MS && year >= MIN_YEAR && year <= 9999
  );
}

/** Parses "+02:00", "-0500" or "Z" into minutes; anything else gives null. */
export function parseUtcOffset(text = ''): number | null {
  if (text.trim() === 'Z') {
    return 0;
  }
  const match = /^([+-])(\d\d):?([0-5]\d)$/.exec(text.trim());
  if (!match) {
    return null;
  }
  const minutes = Number(match[2]) * 60 + Number(match[3]);
  if (minutes > MAX_UTC_OFFSET_MINUTES) {
    return null;
  }
  return match[1] === '-' ? 0 - minutes : minutes;
}

/**
 * Parses an Exif or ISO 8601 timestamp. `offsetText` applies when `text` has no
 * offset of its own. Returns null for a zeroed, blank or impossible date.
 */
export function parseTimestamp(
  text = '',
  offsetText?: string,
): CaptureTime | null {
  const match = TIMESTAMP_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, year, month, day, hour, minute, second = '00', suffix] = match;
  const clockMs = Date.parse(
    `${year}-${month}-${day}T${hour}:${minute}:${second}Z`,
  );
  if (!isPlausibleTime(clockMs)) {
    return null;
  }
  if (suffix === 'Z') {
    return { type: 'instant', instantMs: clockMs };
  }
  const utcOffsetMinutes = parseUtcOffset(suffix) ?? parseUtcOffset(offsetText);
  if (utcOffsetMinutes === null) {
    return { type: 'clock', clockMs };
  }
  const instantMs = clockMs - utcOffsetMinutes * MS_PER_MINUTE;
  return { type: 'zoned', instantMs, utcOffsetMinutes };
}
