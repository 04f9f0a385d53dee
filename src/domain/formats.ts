import { getLocalTimeMs, MS_PER_MINUTE } from './days';
import type { ZonedTime } from './types';

// Every `locale` parameter in this file defaults to the device's locale.

const DATE_STYLES = {
  day: { day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  shortDayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  shortWeekday: { weekday: 'short', day: 'numeric', month: 'long' },
  longWeekday: { weekday: 'long', day: 'numeric', month: 'long' },
  clock: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Constructing a formatter costs far more than using one.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();

function formatUtc(epochMs: number, style: DateStyle, locale?: string): string {
  const key = `${locale}/${style}`;
  const formatter =
    dateFormatters.get(key) ??
    new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormatters.set(key, formatter);
  return formatter.format(epochMs);
}

/** Formats a `YYYY-MM-DD` date, for example "Tue 9 June" as `shortWeekday`. */
export function formatDate(
  date: string,
  style: Exclude<DateStyle, 'clock'>,
  locale?: string,
): string {
  return formatUtc(Date.parse(date), style, locale);
}

/** "Tue 9 June", at the UTC offset of `time`. */
export function formatStepDate(time: ZonedTime, locale?: string): string {
  return formatUtc(getLocalTimeMs(time), 'shortWeekday', locale);
}

/** "11:20", at the UTC offset of `time`. */
export function formatClockTime(time: ZonedTime, locale?: string): string {
  return formatUtc(getLocalTimeMs(time), 'clock', locale);
}

/**
 * "1 – 20 June", with the year unless both dates are in the year of `today`.
 * Equal dates give one date. Hermes lacks `Intl.DateTimeFormat.formatRange`.
 */
export function formatDateRange(
  startDate: string,
  endDate: string,
  today: string,
  locale?: string,
): string {
  const endYear = endDate.slice(0, 4);
  const isSameYear = startDate.startsWith(endYear);
  const isCurrentYear = isSameYear && today.startsWith(endYear);
  const endStyle = isCurrentYear ? 'dayMonth' : 'dayMonthYear';
  const end = formatDate(endDate, endStyle, locale);
  if (startDate === endDate) {
    return end;
  }
  if (!isSameYear || end.startsWith(endYear)) {
    return `${formatDate(startDate, endStyle, locale)} – ${end}`;
  }
  const isSameMonth = startDate.startsWith(endDate.slice(0, 7));
  if (isSameMonth && end.startsWith(formatDate(endDate, 'day', locale))) {
    return `${formatDate(startDate, 'day', locale)} – ${end}`;
  }
  const startStyle = isCurrentYear ? 'dayMonth' : 'shortDayMonth';
  return `${formatDate(startDate, startStyle, locale)} – ${end}`;
}

/** "1,140", without the unit and with one decimal below 10 km. */
export function formatDistance(distanceKm: number, locale?: string): string {
  const maximumFractionDigits = distanceKm < 10 ? 1 : 0;
  return distanceKm.toLocaleString(locale, { maximumFractionDigits });
}

/** "0:24", as minutes and seconds. */
export function formatDuration(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  const seconds = String(totalSec % 60).padStart(2, '0');
  return `${Math.floor(totalSec / 60)}:${seconds}`;
}

export interface ElapsedTime {
  unit: 'now' | 'minutes' | 'hours' | 'days';
  count: number;
}

/** Returns the time since `instant` in its largest whole unit; `now` for a future instant. */
export function computeElapsedTime(
  instant: string,
  nowMs: number,
): ElapsedTime {
  const minutes = Math.floor((nowMs - Date.parse(instant)) / MS_PER_MINUTE);
  if (minutes < 1) {
    return { unit: 'now', count: 0 };
  }
  if (minutes < 60) {
    return { unit: 'minutes', count: minutes };
  }
  const hours = Math.floor(minutes / 60);
  return hours < 24
    ? { unit: 'hours', count: hours }
    : { unit: 'days', count: Math.floor(hours / 24) };
}
