import { type Day, getDeviceDate } from '../domain/days';
import {
  computeElapsedTime,
  formatDate,
  formatDateRange,
  formatDistance,
} from '../domain/formats';
import type { Step, Trip } from '../domain/types';
import { i18n } from './instance';

const MAX_RELATIVE_DAYS = 30;

type DayName = Pick<Day, 'date' | 'dayNumber'>;

/** Joins the parts that are present: "Tue 9 June · 11:20 · Jonas". */
export function joinLabels(...labels: (string | null | false)[]): string {
  return labels.filter(Boolean).join(' · ');
}

/** "Day 9", or the date alone before the trip's start. */
export function formatDayLabel({ date, dayNumber }: DayName): string {
  return dayNumber === null
    ? formatDate(date, 'shortDayMonth')
    : i18n.t('trips:day', { dayNumber });
}

export function formatStepTitle(
  step: Pick<Step, 'placeName'>,
  day: DayName,
): string {
  return step.placeName || formatDayLabel(day);
}

/** "1 – 20 June", or "From 1 June" without an end date. */
export function formatTripDates(
  { startDate, endDate }: Pick<Trip, 'startDate' | 'endDate'>,
  today: string,
): string {
  const dates = formatDateRange(startDate, endDate ?? startDate, today);
  return endDate === null ? i18n.t('trips:fromDate', { date: dates }) : dates;
}

interface TripTotals {
  dayCount: number;
  stepCount: number;
  distanceKm: number;
}

/** "12 days · 9 steps · 1,140 km", without the days or distance while 0. */
export function formatTripTotals(totals: TripTotals): string {
  return joinLabels(
    totals.dayCount > 0 && i18n.t('trips:dayCount', { count: totals.dayCount }),
    i18n.t('trips:stepCount', { count: totals.stepCount }),
    totals.distanceKm > 0 &&
      i18n.t('trips:distance', { value: formatDistance(totals.distanceKm) }),
  );
}

/** "12 min", "2 h" or "3 d"; the date after `MAX_RELATIVE_DAYS`. */
export function formatRelativeTime(instant: string, nowMs: number): string {
  const { unit, count } = computeElapsedTime(instant, nowMs);
  return unit === 'days' && count > MAX_RELATIVE_DAYS
    ? formatDate(getDeviceDate(new Date(instant)), 'dayMonthYear')
    : i18n.t(`trips:elapsed.${unit}`, { amount: count });
}
