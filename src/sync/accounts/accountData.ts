import {
  getTripDataPrefix,
  omitKey,
  removeAllRecords,
  SESSION_DATA_PREFIX,
  TRIP_DATA_PREFIX,
} from '../../store';
import type { SyncContext } from '../context';
import { isPending, isSilent } from '../outbox/items';
import type { TripHeader } from '../trips/TripCache';
import { runInBackground } from '../util/tasks';
import type { Identity } from './Accounts';
import { queueRevocation, sendRevocations } from './revocations';

/** Removes what the phone holds of a trip, apart from its outbox items. */
export async function removeTripData(
  context: SyncContext,
  tripId: string,
): Promise<void> {
  await context.mediaCache.removeTripFiles(tripId);
  await removeAllRecords(context.services.storage, getTripDataPrefix(tripId));
  await context.tripCache.removeTrip(tripId);
}

async function removeTrips(
  context: SyncContext,
  headers: TripHeader[],
): Promise<void> {
  for (const { id } of headers) {
    await context.stores.restoreReports.updateState(reports =>
      omitKey(reports, id),
    );
    await removeTripData(context, id);
  }
}

/** Includes the values of trips that never reached the server, which have no header. */
async function removeAuthorValues({
  services,
  stores,
}: SyncContext): Promise<void> {
  const keys = await services.storage.getAllKeys();
  const followedPrefixes = Object.keys(stores.followedTrips.getState()).map(
    getTripDataPrefix,
  );
  const isAuthorKey = (key: string) =>
    key.startsWith(SESSION_DATA_PREFIX) ||
    (key.startsWith(TRIP_DATA_PREFIX) &&
      !followedPrefixes.some(prefix => key.startsWith(prefix)));
  await services.storage.removeMany(keys.filter(isAuthorKey));
}

/**
 * Removes the trips and values that belong to no identity. While there is a session,
 * those of an expired session that it replaced are kept: they may be the only copy.
 */
export async function removeOrphanedData(context: SyncContext): Promise<void> {
  const { accounts, tripCache } = context;
  const hasSession = accounts.getSessionIdentity() !== null;
  const isOrphaned = ({ id, accountId }: TripHeader) => {
    const wasFollowed = accountId === id;
    return !accounts.getIdentity(accountId) && (wasFollowed || !hasSession);
  };
  const headers = Object.values(tripCache.store.getState().headers);
  await removeTrips(context, headers.filter(isOrphaned));
  if (!hasSession) {
    await removeAuthorValues(context);
  }
}

/** Removes an identity with its token and cached trips, and keeps its outbox. */
export async function removeIdentity(
  context: SyncContext,
  identity: Identity,
): Promise<void> {
  const { stores } = context;
  await queueRevocation(context, identity);
  await stores.session.updateState(state =>
    state.session?.userId === identity.id
      ? { session: null, isExpired: false }
      : state,
  );
  await stores.followedTrips.updateState(trips => omitKey(trips, identity.id));
  await context.accounts.removeToken(identity.id);
  await removeTrips(context, context.tripCache.listHeaders(identity.id));
  runInBackground(sendRevocations(context));
}

export async function removeIdentityWithOutbox(
  context: SyncContext,
  identity: Identity,
): Promise<void> {
  await context.outbox.removeItems(item => item.accountId === identity.id);
  await removeIdentity(context, identity);
}

/** A follower who became an author of the trip sends the unsent comments as that author. */
export async function replaceFollowerWithAuthor(
  context: SyncContext,
  follower: Identity,
  authorId: string,
): Promise<void> {
  await context.outbox.patchItems(
    item =>
      item.accountId === follower.id && isPending(item) && !isSilent(item),
    { accountId: authorId },
  );
  await removeIdentityWithOutbox(context, follower);
}
