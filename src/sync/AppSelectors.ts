import type { NetworkState } from '../platform/device';
import type { RestoreReport, ServerInfo, Session } from '../store';
import type { Account } from './accounts/Accounts';
import type { SyncContext } from './context';
import type { Refresher } from './Refresher';
import type { TripListStatus } from './types';
import { Memo } from './util/Memo';

/** Read-only views of the session and the device. Unchanged results keep their identity. */
export class AppSelectors {
  private readonly memo = new Memo();

  constructor(
    private readonly context: SyncContext,
    private readonly refresher: Refresher,
  ) {}

  getSession(): Session | null {
    const { session, isExpired } = this.context.stores.session.getState();
    return isExpired ? null : session;
  }

  getExpiredSession(): Session | null {
    const { session, isExpired } = this.context.stores.session.getState();
    return isExpired ? session : null;
  }

  getSessionAccount(): Account | null {
    return this.context.accounts.getSessionAccount();
  }

  hasAccount(): boolean {
    return this.context.accounts.listIdentities().length > 0;
  }

  getServerInfo(tripId?: string): ServerInfo | null {
    const { accounts } = this.context;
    const identity = tripId
      ? accounts.getTripIdentity(tripId)
      : accounts.getSessionIdentity();
    return identity && accounts.getServerInfo(identity.serverUrl);
  }

  getServerInfos(): Record<string, ServerInfo> {
    return this.context.accounts.getServerInfos();
  }

  getNetworkState(): NetworkState {
    return this.context.device.getState().network;
  }

  getTripListStatus(): TripListStatus {
    const account = this.getSessionAccount();
    const error = account ? this.refresher.errors.getState()[account.id] : null;
    const hasTrips =
      account !== null &&
      this.context.tripCache.listHeaders(account.id).length > 0;
    return this.memo.stabilizeValue('tripListStatus', {
      isLoading: error === undefined && !hasTrips,
      error: error ?? null,
    });
  }

  getCacheByteSize(): number {
    return this.context.mediaCache.store.getState().byteSize;
  }

  listRestoreReports(): RestoreReport[] {
    return this.memo.stabilizeValue(
      'restoreReports',
      Object.values(this.context.stores.restoreReports.getState()),
    );
  }

  /** Changes whenever a download that failed may now succeed. */
  getDownloadConditions(tripId: string): unknown[] {
    const { accounts, outbox, tripCache } = this.context;
    return this.memo.stabilizeValue(`downloadConditions/${tripId}`, [
      this.getNetworkState(),
      accounts.getTripAccount(tripId),
      tripCache.getHeader(tripId),
      outbox.getItems().length,
      this.refresher.errors.getState(),
    ]);
  }
}
