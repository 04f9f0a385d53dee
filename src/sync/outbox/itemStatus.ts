import { isAuthor } from '../../domain/permissions';
import type { SyncContext } from '../context';
import type { OutboxStatus } from '../types';
import { Memo } from '../util/Memo';
import {
  getMediaKind,
  isImporting,
  isNewTrip,
  isPending,
  isStepWrite,
  type OutboxItem,
} from './items';

/**
 * `ready` can be sent now, `queued` follows a `ready` item, and
 * `waiting` needs the editor to close, an import to end or a parent to recover.
 */
export type ItemStatus = Exclude<OutboxStatus, 'sending'> | 'ready' | 'queued';

export type ItemStatuses = ReadonlyMap<OutboxItem, ItemStatus>;

function getOwnStatus(
  context: SyncContext,
  item: OutboxItem,
  importingStepIds: Set<string | null>,
): ItemStatus {
  const { network, isForeground, heldStepIds } = context.device.getState();
  const account = context.accounts.getAccount(item.accountId);
  if (item.isFailed) {
    return item.errorCode === 'edit_conflict' ? 'conflict' : 'failed';
  }
  if (item.operation === 'createStep' && item.fields.position === null) {
    return importingStepIds.has(item.stepId) ? 'waiting' : 'needsLocation';
  }
  if (!account) {
    const identity = context.accounts.getIdentity(item.accountId);
    if (!identity?.isRefused) {
      return 'waiting';
    }
    return isAuthor(identity.viewer) ? 'signedOut' : 'failed';
  }
  if (context.accounts.getServerInfo(account.serverUrl)?.isOutdated) {
    return 'serverOutdated';
  }
  if (!network.isConnected) {
    return 'offline';
  }
  if (item.nextAttemptAtMs !== null) {
    return 'retrying';
  }
  const isHeld =
    isForeground &&
    isStepWrite(item) &&
    heldStepIds.some(id => id === item.stepId);
  const needsMetadata =
    item.operation === 'createStep' && importingStepIds.has(item.stepId);
  if (isHeld || needsMetadata || isImporting(item)) {
    return 'waiting';
  }
  const needsWifi =
    item.operation === 'uploadMedia' &&
    getMediaKind(item) === 'video' &&
    context.stores.settings.getState().videosOnWifiOnly;
  return needsWifi && !network.isWifi ? 'waitingForWifi' : 'ready';
}

function computeStatuses(context: SyncContext): ItemStatuses {
  const items = context.outbox
    .getItems()
    .filter(
      item => isPending(item) && context.accounts.getIdentity(item.accountId),
    );
  const importingStepIds = new Set(
    items
      .filter(item => isImporting(item) && item.errorCode === null)
      .map(item => item.stepId),
  );
  const statuses = new Map<OutboxItem, ItemStatus>();
  const creationStatuses = new Map<string | null, ItemStatus>();
  const recordStatuses = new Map<string, ItemStatus>();

  for (const item of items) {
    const predecessorStatus =
      recordStatuses.get(item.recordId) ??
      creationStatuses.get(item.stepId) ??
      creationStatuses.get(item.tripId);
    let status = getOwnStatus(context, item, importingStepIds);
    if (status === 'ready' && predecessorStatus) {
      status = isSendable(predecessorStatus) ? 'queued' : 'waiting';
    }
    statuses.set(item, status);
    recordStatuses.set(item.recordId, status);
    if (isNewTrip(item) || item.operation === 'createStep') {
      creationStatuses.set(item.recordId, status);
    }
  }
  return statuses;
}

export function isSendable(status: ItemStatus): status is 'ready' | 'queued' {
  return status === 'ready' || status === 'queued';
}

/** The selector lists the pending items of the current identities, in outbox order. */
export function createStatusSelector(context: SyncContext): () => ItemStatuses {
  const memo = new Memo();
  const { accounts, device, outbox, stores } = context;
  return () =>
    memo.getValue(
      'statuses',
      [
        outbox.getItems(),
        device.getState(),
        stores.settings.getState(),
        stores.servers.getState(),
        accounts.listIdentities(),
        accounts.getTokens(),
      ],
      // The wrapper keeps the memo from treating a reordered map as unchanged.
      () => ({ statuses: computeStatuses(context) }),
    ).statuses;
}
