import { groupBy } from '../../domain/groupBy';
import { isAuthor } from '../../domain/permissions';
import type { SyncState } from '../../domain/types';
import type { SyncContext } from '../context';
import type { Uploader } from '../media/Uploader';
import type {
  EditConflict,
  OutboxEntry,
  PendingMedia,
  StepDraft,
  StepSync,
  SyncSummary,
} from '../types';
import { Memo } from '../util/Memo';
import { isSendable, type ItemStatus, type ItemStatuses } from './itemStatus';
import {
  filterItems,
  findItem,
  getMediaKind,
  isImporting,
  isPending,
  isSilent,
  isStepWrite,
  type OutboxItem,
} from './items';
import { getItemLabel, getUnsentText } from './itemText';
import { sortBySendOrder } from './sendOrder';

const NO_ITEMS: OutboxItem[] = [];

function getSyncState(statuses: ItemStatus[]): SyncState {
  if (statuses.length === 0) {
    return 'synced';
  }
  if (statuses.includes('failed') || statuses.includes('conflict')) {
    return 'failed';
  }
  return statuses.some(isSendable) ? 'uploading' : 'local';
}

/** Read-only views of the outbox. Unchanged results keep their identity. */
export class OutboxSelectors {
  private readonly memo = new Memo();

  constructor(
    private readonly context: SyncContext,
    readonly getStatuses: () => ItemStatuses,
    private readonly uploader: Uploader,
    private readonly getActiveItemIds: () => Record<string, string>,
  ) {}

  getTripItems(tripId: string): OutboxItem[] {
    return this.groupItems().byTripId.get(tripId) ?? NO_ITEMS;
  }

  getStepItems(stepId: string): OutboxItem[] {
    return this.groupItems().byStepId.get(stepId) ?? NO_ITEMS;
  }

  summarizeItems(items: OutboxItem[]): SyncSummary {
    const statuses = items.flatMap(item => this.getStatuses().get(item) ?? []);
    const uploadsByStepId = groupBy(
      filterItems(items, 'uploadMedia'),
      item => item.stepId,
    );
    let totalMediaCount = 0;
    let pendingMediaCount = 0;
    for (const [stepId, uploads] of uploadsByStepId) {
      const pendingUploads = uploads.filter(isPending);
      if (pendingUploads[0]) {
        const content = this.context.tripCache.getContent(
          pendingUploads[0].tripId,
        );
        const cachedIds =
          content?.steps.get(stepId)?.media.map(media => media.id) ?? [];
        totalMediaCount += new Set([
          ...cachedIds,
          ...uploads.map(item => item.recordId),
        ]).size;
        pendingMediaCount += pendingUploads.length;
      }
    }
    return {
      state: getSyncState(statuses),
      pendingCount: statuses.length,
      uploadedMediaCount: totalMediaCount - pendingMediaCount,
      totalMediaCount,
      needsLocation: statuses.includes('needsLocation'),
      hasConflict: statuses.includes('conflict'),
    };
  }

  getUploadFraction(mediaId: string): number {
    return this.uploader.uploadedFractions.getState()[mediaId] ?? 0;
  }

  getStepSync(tripId: string, stepId: string): StepSync {
    const items = this.getStepItems(stepId).filter(
      item => item.tripId === tripId,
    );
    const summary = this.summarizeItems(items);
    const uploadedCount = filterItems(items, 'uploadMedia')
      .filter(isPending)
      .reduce(
        (sum, item) => sum + this.getUploadFraction(item.recordId),
        summary.uploadedMediaCount,
      );
    const uploadedFraction =
      uploadedCount / Math.max(summary.totalMediaCount, 1);
    return this.memo.stabilizeValue(`stepSync/${tripId}/${stepId}`, {
      ...summary,
      uploadedFraction,
    });
  }

  getStepDraft(stepId: string): StepDraft | null {
    const item = findItem(this.getStepItems(stepId), 'createStep', stepId);
    return item && isPending(item)
      ? this.memo.stabilizeValue(`draft/${stepId}`, {
          ...item.flags,
          tripId: item.tripId,
          canMove: !item.wasAttempted,
        })
      : null;
  }

  getPendingMedia(stepId: string): PendingMedia[] {
    const media = filterItems(this.getStepItems(stepId), 'uploadMedia')
      .filter(isPending)
      .sort((left, right) => left.order - right.order)
      .map(item =>
        this.memo.stabilizeValue(`pendingMedium/${item.id}`, {
          mediaId: item.recordId,
          isImporting: isImporting(item) && item.errorCode === null,
          details: item.details,
          failureCode:
            item.isFailed || isImporting(item) ? item.errorCode : null,
        }),
      );
    return this.memo.stabilizeValue(`pendingMedia/${stepId}`, media);
  }

  getEditConflict(tripId: string, stepId: string): EditConflict | null {
    const updates = filterItems(this.getStepItems(stepId), 'updateStep');
    const serverStep = this.context.tripCache
      .getContent(tripId)
      ?.steps.get(stepId);
    if (
      !serverStep ||
      !updates.some(item => item.errorCode === 'edit_conflict')
    ) {
      return null;
    }
    const localText = updates.reduce(
      (text, item) => item.changes.text ?? text,
      '',
    );
    return this.memo.stabilizeValue(`conflict/${stepId}`, {
      localText,
      serverText: serverStep.text,
    });
  }

  listEntries(tripId?: string): OutboxEntry[] {
    const statuses = this.getStatuses();
    const activeItemIds = this.getActiveItemIds();
    return this.memo.getValue(
      `entries/${tripId}`,
      [statuses, activeItemIds],
      () => {
        const items = [...statuses.keys()].filter(
          item => !tripId || item.tripId === tripId,
        );
        return sortBySendOrder(this.context, items).flatMap(
          item =>
            this.toEntry(item, activeItemIds[item.accountId] === item.id) ?? [],
        );
      },
    );
  }

  private toEntry(item: OutboxItem, isActive: boolean): OutboxEntry | null {
    const status = this.getStatuses().get(item);
    const identity = this.context.accounts.getIdentity(item.accountId);
    if (isSilent(item) || !status || !identity) {
      return null;
    }
    const isAuthored = isAuthor(identity.viewer);
    const sendableStatus = isActive ? 'sending' : 'waiting';
    const media =
      item.operation === 'uploadMedia'
        ? {
            id: item.recordId,
            kind: getMediaKind(item),
            byteSize: item.byteSize,
          }
        : null;
    return this.memo.stabilizeValue(`entry/${item.id}`, {
      id: item.id,
      operation: item.operation,
      status: isSendable(status) ? sendableStatus : status,
      failureCode:
        !isAuthored && identity.isRefused ? 'link_revoked' : item.errorCode,
      nextAttemptAtMs: item.nextAttemptAtMs,
      isAuthored,
      tripId: item.tripId,
      tripTitle: item.tripTitle,
      stepId: item.stepId,
      text: getItemLabel(item),
      unsentText: getUnsentText(item),
      media: this.memo.stabilizeValue(`entryMedia/${item.id}`, media),
    });
  }

  private groupItems() {
    const { accounts, outbox } = this.context;
    return this.memo.getValue(
      'groups',
      [outbox.getItems(), accounts.listIdentities()],
      () => {
        const items = outbox
          .getItems()
          .filter(
            item => !isSilent(item) && accounts.getIdentity(item.accountId),
          );
        return {
          byTripId: groupBy(items, item => item.tripId),
          byStepId: groupBy(items.filter(isStepWrite), item => item.stepId),
        };
      },
    );
  }
}
