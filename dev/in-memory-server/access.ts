import type { TripRole } from '../../src/domain/types';
import {
  listRows,
  type Database,
  type StepRow,
  type TripRow,
} from './database';
import { ensure } from './http';

export interface Caller {
  role: TripRole;
  /** The user id or follower id; empty for a link reader. */
  id: string;
  name: string;
  deviceId?: string;
  /** The one trip of a follower or link reader. */
  tripId?: string;
  shareToken?: string;
}

/** Recognises a follower or link reader whose link was revoked, too. */
export function identifyCaller(
  database: Database,
  authorization = '',
): Caller | null {
  const [scheme, token = ''] = authorization.split(' ');
  if (scheme === 'Share') {
    const tripId = database.shareTokens.get(token);
    return tripId
      ? { role: 'linkReader', id: '', name: '', tripId, shareToken: token }
      : null;
  }
  const [device] = listRows(database.devices, row => row.token === token);
  const user = device && database.users.get(device.userId);
  if (user) {
    return {
      role: user.role,
      id: user.id,
      name: user.name,
      deviceId: device.id,
    };
  }
  const [follower] = listRows(database.followers, row => row.token === token);
  if (!follower) {
    return null;
  }
  const { id, name, tripId, isRemoved, shareToken } = follower;
  return {
    role: 'follower',
    id,
    name,
    tripId,
    shareToken: isRemoved ? undefined : shareToken,
  };
}

export function canRead(caller: Caller, trip: TripRow): boolean {
  return caller.tripId
    ? caller.shareToken === trip.shareToken
    : caller.role === 'owner' || trip.coauthors[caller.id] === true;
}

export function authenticate(
  database: Database,
  authorization?: string,
): Caller {
  const caller = identifyCaller(database, authorization);
  ensure(caller, 'invalid_token');
  const trip = database.trips.get(caller.tripId ?? '');
  ensure(!trip || canRead(caller, trip), 'link_revoked');
  return caller;
}

export function getTrip(
  database: Database,
  caller: Caller,
  tripId: string,
): TripRow {
  const trip = database.trips.get(tripId);
  ensure(trip && !trip.isDeleted && canRead(caller, trip), 'not_found');
  return trip;
}

export function getStep(
  database: Database,
  caller: Caller,
  stepId: string,
): StepRow {
  const step = database.steps.get(stepId);
  ensure(step && !step.isDeleted, 'not_found');
  getTrip(database, caller, step.tripId);
  return step;
}
