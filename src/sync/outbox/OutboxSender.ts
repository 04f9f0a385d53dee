import { createStore } from 'zustand/vanilla';

import { toApiError, type ApiError } from '../../api';
import { omitKey } from '../../store';
import { isCredentialError, type Account } from '../accounts/Accounts';
import type { SyncContext } from '../context';
import { MissingFileError, type Uploader } from '../media/Uploader';
import type { TripSyncer } from '../trips/TripSyncer';
import { CoalescedTask, runInBackground } from '../util/tasks';
import type { ItemStatuses } from './itemStatus';
import { CLEARED_FAILURE, isSilent, type OutboxItem } from './items';
import { recordFailure } from './retryPolicy';
import { sortBySendOrder } from './sendOrder';
import { sendWrite } from './sendWrite';

/**
 * Sends each account's items one request at a time. The next item is chosen
 * again after every chunk, so a long video never delays a new step.
 */
export class OutboxSender {
  /** The id of the item in flight, by account id. */
  readonly activeItemIds = createStore<Record<string, string>>(() => ({}));
  readonly runs = new CoalescedTask(accountId =>
    this.sendReadyItems(accountId),
  );
  isEnabled = false;

  constructor(
    private readonly context: SyncContext,
    private readonly getStatuses: () => ItemStatuses,
    private readonly uploader: Uploader,
    private readonly tripSyncer: TripSyncer,
  ) {}

  startSending(): void {
    const accountIds = new Set(
      this.listReadyItems().map(item => item.accountId),
    );
    accountIds.forEach(id => runInBackground(this.runs.requestRun(id)));
  }

  private listReadyItems(): OutboxItem[] {
    const entries = this.isEnabled ? [...this.getStatuses()] : [];
    return entries
      .filter(([, status]) => status === 'ready')
      .map(([item]) => item);
  }

  /** Marks the next item as attempted, after which no edit can change it. */
  private async claimNextItem(
    accountId: string,
  ): Promise<OutboxItem | undefined> {
    let claimedItem: OutboxItem | undefined;
    await this.context.outbox.applyChange(() => {
      const readyItems = this.listReadyItems().filter(
        item => item.accountId === accountId,
      );
      const [item] = sortBySendOrder(this.context, readyItems);
      claimedItem = item && { ...item, wasAttempted: true };
      return { save: claimedItem && !item?.wasAttempted ? [claimedItem] : [] };
    });
    return claimedItem;
  }

  private async sendReadyItems(accountId: string): Promise<void> {
    try {
      for (;;) {
        const item = await this.claimNextItem(accountId);
        const account = this.context.accounts.getAccount(accountId);
        if (!item || !account) {
          return;
        }
        this.activeItemIds.setState({ [accountId]: item.id });
        await this.sendItem(account, item);
      }
    } finally {
      this.activeItemIds.setState(ids => omitKey(ids, accountId), true);
    }
  }

  private async sendItem(account: Account, item: OutboxItem): Promise<void> {
    const { outbox, accounts } = this.context;
    const epoch = accounts.getServerInfo(account.serverUrl)?.epoch ?? '';
    try {
      if (item.operation !== 'uploadMedia') {
        await sendWrite(account.api, item, outbox.getItems());
      } else if (!(await this.uploader.advanceUpload(account, item))) {
        return;
      }
    } catch (error) {
      return error instanceof MissingFileError
        ? this.handleMissingFile(item)
        : this.handleError(account, item, toApiError(error));
    }
    if (item.operation === 'recordView') {
      return outbox.removeItems(({ id }) => id === item.id);
    }
    await outbox.patchItem(item, {
      ...CLEARED_FAILURE,
      acknowledgedEpoch: epoch,
    });
    this.requestSync(item);
  }

  private async handleMissingFile(item: OutboxItem): Promise<void> {
    const { outbox } = this.context;
    await recordFailure(outbox, item.id, 'file_unavailable');
    if (item.operation === 'uploadMedia' && item.source.type === 'library') {
      // Makes the importer copy the original again.
      await outbox.patchItem(item, { byteSize: null, sha256: null });
    }
  }

  private async handleError(
    account: Account,
    item: OutboxItem,
    error: ApiError,
  ): Promise<void> {
    const { accounts, device, outbox } = this.context;
    if (isCredentialError(error)) {
      return accounts.handleError(account, error);
    }
    if (error.isTransient && !device.getState().network.isConnected) {
      return;
    }
    await recordFailure(outbox, item.id, error.code, error.retryAfterMs);
    if (!error.isTransient) {
      // A conflict or a missing record means that the cache is behind.
      this.requestSync(item);
    }
  }

  private requestSync(item: OutboxItem): void {
    if (!isSilent(item)) {
      runInBackground(this.tripSyncer.syncTrip(item.tripId));
    }
  }
}
