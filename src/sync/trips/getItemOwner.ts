import type { SyncContext } from '../context';
import type { ItemOwner } from '../outbox/items';

export function getItemOwner(context: SyncContext, tripId: string): ItemOwner {
  const identity = context.accounts.getTripIdentity(tripId);
  if (!identity) {
    throw new Error(`No session or follower can write to trip ${tripId}`);
  }
  const tripTitle =
    context.tripCache.getHeader(tripId)?.trip.title ??
    context.outbox.getItems().find(item => item.tripId === tripId)?.tripTitle ??
    '';
  return { accountId: identity.id, tripTitle };
}
