import { omitKey } from '../../store';
import type { SyncContext } from '../context';
import { runInBackground } from '../util/tasks';
import type { Identity } from './Accounts';
import { queueRevocation, sendRevocations } from './revocations';

/** Removes what the phone holds of a trip, apart from its outbox items. */
export async function removeTripData(
  context: SyncContext,
  tripId: string,
): Promise<void> {
  await context.mediaCache.removeTripFiles(tripId);
  await context.tripCache.removeTrip(tripId);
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
  for (const { id } of context.tripCache.listHeaders(identity.id)) {
    await removeTripData(context, id);
    await stores.restoreReports.updateState(reports => omitKey(reports, id));
  }
  runInBackground(sendRevocations(context));
}

export async function removeIdentityWithOutbox(
  context: SyncContext,
  identity: Identity,
): Promise<void> {
  await context.outbox.removeItems(item => item.accountId === identity.id);
  await removeIdentity(context, identity);
}
