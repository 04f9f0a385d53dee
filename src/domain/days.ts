import type { Step, ZonedTime } from './types';

export const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

export interface Day<T extends ZonedTime = Step> {
  /** The local date as `YYYY-MM-DD`. */
  date: string;
  /** Null for a date before the trip's `startDate`. */
  dayNumber: number | null;
  steps: [T, ...T[]];
}

/** The epoch time whose UTC fields equal the clock at the location of `time`. */
export function getLocalTimeMs(time: ZonedTime): number {
  return Date.parse(time.takenAt) + time.utcOffsetMinutes * MS_PER_MINUTE;
}

function formatUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns `YYYY-MM-DD` at the location of `time`, in any device time zone. */
export function getLocalDate(time: ZonedTime): string {
  return formatUtcDate(getLocalTimeMs(time));
}

/** Returns `YYYY-MM-DD` in the device's time zone; today by default. */
export function getDeviceDate(instant: Date = new Date()): string {
  return formatUtcDate(
    instant.getTime() - instant.getTimezoneOffset() * MS_PER_MINUTE,
  );
}

/** Returns noon of `date` in the device's time zone, which no clock change skips. */
export function parseDeviceDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

/** `startDate` is day 1; an earlier `date` has no number. */
export function getDayNumber(date: string, startDate: string): number | null {
  const dayNumber = (Date.parse(date) - Date.parse(startDate)) / MS_PER_DAY + 1;
  return dayNumber >= 1 ? dayNumber : null;
}

/** Days are sorted by date; each keeps the order of `sortedSteps`. */
export function groupStepsIntoDays<T extends ZonedTime>(
  sortedSteps: readonly T[],
  startDate: string,
): Day<T>[] {
  const stepsByEpochDay = new Map<number, [T, ...T[]]>();
  for (const step of sortedSteps) {
    const epochDay = Math.floor(getLocalTimeMs(step) / MS_PER_DAY);
    const daySteps = stepsByEpochDay.get(epochDay);
    if (daySteps) {
      daySteps.push(step);
    } else {
      stepsByEpochDay.set(epochDay, [step]);
    }
  }
  return [...stepsByEpochDay]
    .sort((first, second) => first[0] - second[0])
    .map(([epochDay, steps]) => {
      const date = formatUtcDate(epochDay * MS_PER_DAY);
      return { date, dayNumber: getDayNumber(date, startDate), steps };
    });
}
