import { getDayNumber, getDeviceDate } from '../domain/days';
import { computeElapsedTime, formatDate } from '../domain/formats';
import { i18n } from './instance';

const MAX_RELATIVE_DAYS = 6;

/** "1 June" in the device's time zone, with the year unless it is that of `nowMs`. */
export function formatCalendarDate(instant: string, nowMs: number): string {
  const date = new Date(instant);
  const isCurrentYear = date.getFullYear() === new Date(nowMs).getFullYear();
  return formatDate(
    getDeviceDate(date),
    isCurrentYear ? 'dayMonth' : 'dayMonthYear',
  );
}

/** "12 min ago", "yesterday" or "3 days ago"; the date after `MAX_RELATIVE_DAYS`. */
export function formatTimeAgo(instant: string, nowMs: number): string {
  const { unit, count } = computeElapsedTime(instant, nowMs);
  if (unit !== 'days') {
    return i18n.t(`timeAgo.${unit}`, { count });
  }
  // Calendar days: 30 hours before 01:00 is not "yesterday".
  const today = getDeviceDate(new Date(nowMs));
  const dayNumber = getDayNumber(today, getDeviceDate(new Date(instant))) ?? 0;
  const dayCount = Math.max(dayNumber - 1, 1);
  return dayCount > MAX_RELATIVE_DAYS
    ? formatCalendarDate(instant, nowMs)
    : i18n.t('timeAgo.days', { count: dayCount });
}
