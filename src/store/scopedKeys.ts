/* Storage keys for values that the sync client deletes with their trip or session. */

export const TRIP_DATA_PREFIX = 'tripData/';
export const SESSION_DATA_PREFIX = 'sessionData/';

export function getTripDataPrefix(tripId: string): string {
  return `${TRIP_DATA_PREFIX}${tripId}/`;
}

/** The value is deleted when trip `tripId` leaves the phone. */
export function getTripDataKey(tripId: string, name: string): string {
  return getTripDataPrefix(tripId) + name;
}

/** The value is deleted when the author signs out. */
export function getSessionDataKey(name: string): string {
  return SESSION_DATA_PREFIX + name;
}
