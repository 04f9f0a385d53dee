import { createStore } from 'zustand/vanilla';

import { ApiError, listTrips, toApiError } from '../api';
import { getDeviceDate } from '../domain/days';
import { isAuthor } from '../domain/permissions';
import { getTripPhase } from '../domain/tripSummary';
import { replaceFollowerWithAuthor } from './accounts/accountData';
import type { Account } from './accounts/Accounts';
import { sendRevocations } from './accounts/revocations';
import type { SyncContext } from './context';
import type { NotificationCenter } from './notifications/NotificationCenter';
import { isPending } from './outbox/items';
import { retryTransientFailures } from './outbox/retryPolicy';
import type { TripHeader } from './trips/TripCache';
import type { TripSyncer } from './trips/TripSyncer';
import { assertUuid } from './util/assertUuid';
import { CoalescedTask } from './util/tasks';

/** Refreshes all that an account reads: server info, trips and notifications. */
export class Refresher {
  /** The outcome of each account's last refresh; null for a success. */
  readonly errors = createStore<Record<string, ApiError | null>>(() => ({}));
  readonly runs = new CoalescedTask(accountId => this.runRefresh(accountId));

  constructor(
    private readonly context: SyncContext,
    private readonly tripSyncer: TripSyncer,
    private readonly notifications: NotificationCenter,
  ) {}

  async refreshAll(): Promise<void> {
    const { accounts } = this.context;
    await accounts.loadMissingTokens();
    await Promise.all([
      sendRevocations(this.context),
      ...accounts.listAccounts().map(({ id }) => this.refreshAccount(id)),
    ]);
  }

  refreshAccount(accountId: string): Promise<void> {
    return this.runs.requestRun(accountId);
  }

  async refreshTrip(tripId: string): Promise<void> {
    const account = this.context.accounts.getTripAccount(tripId);
    await Promise.all([
      this.tripSyncer.syncTrip(tripId),
      account && this.notifications.runs.requestRun(account.id),
    ]);
  }

  private async runRefresh(accountId: string): Promise<void> {
    const { accounts, device, outbox } = this.context;
    const account = accounts.getAccount(accountId);
    if (!account) {
      return;
    }
    try {
      if (!device.getState().network.isConnected) {
        throw new ApiError('network', 'The device has no connection');
      }
      const { epoch } = await accounts.refreshHealth(account.serverUrl);
      if (this.errors.getState()[accountId]) {
        // The server is back, so nothing needs to sit out its backoff.
        await retryTransientFailures(
          outbox,
          item => item.accountId === accountId,
        );
      }
      const tripIds = isAuthor(account.viewer)
        ? await this.refreshTripList(account, epoch)
        : [accountId];
      this.errors.setState({ [accountId]: null });
      await Promise.all([
        ...tripIds.map(tripId => this.tripSyncer.syncTrip(tripId)),
        this.notifications.runs.requestRun(accountId),
      ]);
    } catch (error) {
      this.errors.setState({ [accountId]: toApiError(error) });
    }
  }

  /** Resolves to the ids of the trips that need a sync. */
  private async refreshTripList(
    account: Account,
    epoch: string,
  ): Promise<string[]> {
    const { accounts, outbox, tripCache } = this.context;
    const trips = await listTrips(account.api);
    for (const trip of trips) {
      assertUuid(trip.id);
      const follower = accounts.getIdentity(trip.id);
      if (follower && accounts.isCurrent(account)) {
        await replaceFollowerWithAuthor(this.context, follower, account.id);
      }
      if (accounts.isCurrent(account)) {
        await tripCache.saveSummary(account.id, trip, epoch);
      }
    }

    // The list may predate a new trip, so only a trip's own sync removes it.
    const revisions = new Map(trips.map(trip => [trip.id, trip.revision]));
    const staleHeaders = tripCache
      .listHeaders(account.id)
      .filter(
        header =>
          !revisions.has(header.id) ||
          header.cursor.epoch !== epoch ||
          header.isRestoring ||
          (this.needsContent(header) &&
            header.cursor.revision !== revisions.get(header.id)),
      );
    const unsettledItems = outbox
      .getItems()
      .filter(item => item.accountId === account.id && !isPending(item));
    const failedIds = trips
      .map(({ id }) => id)
      .filter(id => this.tripSyncer.errors.getState()[id]);
    return [
      ...new Set([
        ...staleHeaders.map(({ id }) => id),
        ...unsettledItems.map(item => item.tripId),
        ...failedIds,
      ]),
    ];
  }

  /** An unfinished trip is cached before it is opened, so its author can write offline. */
  private needsContent({ id, trip, hasContent }: TripHeader): boolean {
    const wasOpened =
      hasContent || this.context.tripCache.getContent(id) !== undefined;
    return wasOpened || getTripPhase(trip, getDeviceDate()) !== 'finished';
  }
}
