import { createStore } from 'zustand/vanilla';

import { ApiError, toApiError } from '../../api';
import { removeTripData } from '../accounts/accountData';
import type { Account } from '../accounts/Accounts';
import type { SyncContext } from '../context';
import type { MediaLoader } from '../media/MediaLoader';
import { isNewTrip, isPending, isSilent } from '../outbox/items';
import { assertUuid } from '../util/assertUuid';
import { CoalescedTask } from '../util/tasks';
import { pullTripChanges } from './pullTripChanges';
import { removeDeletedAlbumMedia } from './removeDeletedAlbumMedia';
import { resendSetAsideRecords, retryCommentsOfReturnedSteps } from './restore';
import { failConflictsOfDeletedSteps, settleItems } from './settleItems';

/** Brings the cache of a trip up to the server's revision. */
export class TripSyncer {
  /** The outcome of each trip's last sync; null for a success. */
  readonly errors = createStore<Record<string, ApiError | null>>(() => ({}));
  readonly runs = new CoalescedTask(tripId => this.runSync(tripId));

  constructor(
    private readonly context: SyncContext,
    private readonly mediaLoader: MediaLoader,
  ) {}

  /** Never rejects: a failure is recorded in `errors`. */
  syncTrip(tripId: string): Promise<void> {
    return this.runs.requestRun(tripId);
  }

  private async runSync(tripId: string): Promise<void> {
    let error: ApiError | null = null;
    try {
      await this.syncAndSettle(tripId);
    } catch (caught) {
      error = toApiError(caught);
    }
    if (this.errors.getState()[tripId]?.code !== error?.code) {
      this.errors.setState({ [tripId]: error });
    }
  }

  private async syncAndSettle(tripId: string): Promise<void> {
    const { accounts, device, outbox, tripCache } = this.context;
    assertUuid(tripId);
    const account = accounts.getTripAccount(tripId);
    if (!account) {
      throw new ApiError(
        accounts.getIdentity(tripId) ? 'link_revoked' : 'invalid_token',
      );
    }
    if (this.isAwaitingCreation(tripId)) {
      return;
    }
    if (!device.getState().network.isConnected) {
      throw new ApiError('network', 'The device has no connection');
    }

    // Listed before the pull, which then is certain to contain their results.
    const acknowledgedItems = outbox
      .getItems()
      .filter(item => item.tripId === tripId && item.accountId === account.id)
      .filter(item => !isPending(item) && !isSilent(item));
    const { epoch, exists } = await this.pullChanges(account, tripId);
    if (accounts.getServerInfo(account.serverUrl)?.epoch !== epoch) {
      await accounts.refreshHealth(account.serverUrl);
    }
    const header = tripCache.getHeader(tripId);
    if (header?.isRestoring) {
      await resendSetAsideRecords(this.context, account, header, exists);
    }
    if (!exists && !this.isAwaitingCreation(tripId)) {
      await removeTripData(this.context, tripId);
    }
    await settleItems(this.context, this.mediaLoader, acknowledgedItems, epoch);
    await failConflictsOfDeletedSteps(this.context, tripId);
  }

  private isAwaitingCreation(tripId: string): boolean {
    return this.context.outbox
      .getItems()
      .some(
        item => item.tripId === tripId && isNewTrip(item) && isPending(item),
      );
  }

  private async pullChanges(
    account: Account,
    tripId: string,
  ): Promise<{ epoch: string; exists: boolean }> {
    const { accounts, tripCache } = this.context;
    const beginRestore = (epoch: string) =>
      tripCache.beginRestore(tripId, epoch, account.viewer);
    try {
      const { epoch } = await pullTripChanges(
        account.api,
        tripId,
        tripCache.getHeader(tripId)?.cursor ?? null,
        {
          onEpochChange: beginRestore,
          onPage: async page => {
            await removeDeletedAlbumMedia(this.context, page);
            if (!accounts.isCurrent(account)) {
              throw new ApiError(
                'unknown',
                'The account changed during the sync',
              );
            }
            await tripCache.savePage(account.id, page);
            await retryCommentsOfReturnedSteps(this.context, page);
          },
        },
      );
      return { epoch, exists: true };
    } catch (error) {
      if (toApiError(error).code !== 'not_found') {
        throw error;
      }
    }
    // Under a new epoch the trip was not deleted: it is newer than the backup.
    const { epoch } = await accounts.refreshHealth(account.serverUrl);
    if (tripCache.getHeader(tripId)?.cursor.epoch !== epoch) {
      await beginRestore(epoch);
    }
    return { epoch, exists: false };
  }
}
