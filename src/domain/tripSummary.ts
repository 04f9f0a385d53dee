import { getDayNumber } from './days';
import type { Media, Step, Trip, TripAuthor } from './types';

type TripDates = Pick<Trip, 'startDate' | 'endDate'>;

export type TripPhase = 'upcoming' | 'running' | 'finished';

/** Both dates are inclusive; a trip without `endDate` keeps running. */
export function getTripPhase(trip: TripDates, today: string): TripPhase {
  if (today < trip.startDate) {
    return 'upcoming';
  }
  return trip.endDate !== null && today > trip.endDate ? 'finished' : 'running';
}

/** Counts the days elapsed up to `today`; 0 for an upcoming trip. */
export function countTripDays(trip: TripDates, today: string): number {
  const lastDate =
    trip.endDate !== null && trip.endDate < today ? trip.endDate : today;
  return getDayNumber(lastDate, trip.startDate) ?? 0;
}

/** Sorts running trips first, then by `startDate`, latest first. */
export function compareTrips(
  first: TripDates,
  second: TripDates,
  today: string,
): number {
  const getRank = (trip: TripDates) =>
    getTripPhase(trip, today) === 'running' ? 0 : 1;
  return (
    getRank(first) - getRank(second) ||
    Date.parse(second.startDate) - Date.parse(first.startDate)
  );
}

/** A medium that the server rejected has no picture. */
export function isDisplayable(media: Media): boolean {
  return media.processingState !== 'failed';
}

export function getCoverMedia(step: Step): Media | undefined {
  return step.media.find(isDisplayable);
}

export function listActiveAuthors(trip: Trip): TripAuthor[] {
  return trip.authors.filter(author => author.isActive);
}

/** Returns null on a trip with one author, where a name adds nothing. */
export function getStepAuthorName(trip: Trip, step: Step): string | null {
  if (trip.authors.length < 2) {
    return null;
  }
  return trip.authors.find(author => author.id === step.authorId)?.name ?? null;
}
