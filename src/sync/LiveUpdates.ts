import type { Account } from './accounts/Accounts';
import type { SyncContext } from './context';
import { LiveConnection, type TripEvent } from './LiveConnection';
import type { NotificationCenter } from './notifications/NotificationCenter';
import type { Refresher } from './Refresher';
import type { TripSyncer } from './trips/TripSyncer';
import { runInBackground } from './util/tasks';

/** Keeps one socket per account, and turns its events into syncs. */
export class LiveUpdates {
  private readonly connections = new Map<Account, LiveConnection>();

  constructor(
    private readonly context: SyncContext,
    private readonly tripSyncer: TripSyncer,
    private readonly refresher: Refresher,
    private readonly notifications: NotificationCenter,
  ) {}

  updateConnections(): void {
    const { accounts, device, tripCache } = this.context;
    const liveAccounts = device.getState().network.isConnected
      ? accounts.listAccounts()
      : [];
    this.closeConnections(account => !liveAccounts.includes(account));
    for (const account of liveAccounts) {
      const connection =
        this.connections.get(account) ?? this.openConnection(account);
      this.connections.set(account, connection);
      connection.setTripIds(
        tripCache.listHeaders(account.id).map(({ id }) => id),
      );
    }
  }

  closeConnections(isMatch: (account: Account) => boolean = () => true): void {
    for (const [account, connection] of this.connections) {
      if (isMatch(account)) {
        this.connections.delete(account);
        connection.closeSocket();
      }
    }
  }

  private openConnection({ id, serverUrl, token }: Account): LiveConnection {
    const socket = this.context.services.serverTransport.openSocket(serverUrl, {
      token,
    });
    return new LiveConnection(socket, {
      onTripChange: event => this.handleTripChange(id, event),
      onSyncNeeded: () => runInBackground(this.refresher.refreshAccount(id)),
      onNotification: () =>
        runInBackground(this.notifications.runs.requestRun(id)),
    });
  }

  /** A server speaks only for the trips of its own account. */
  private handleTripChange(
    accountId: string,
    { tripId, revision }: TripEvent,
  ): void {
    const header = this.context.tripCache.getHeader(tripId);
    if (
      header?.accountId === accountId &&
      header.cursor.revision !== revision
    ) {
      runInBackground(this.tripSyncer.syncTrip(tripId));
    }
  }
}
