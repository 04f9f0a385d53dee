import type { ViewRequest } from '../../api';
import type { MediaKind } from '../../domain/types';
import type {
  DraftFlags,
  FailureCode,
  MediaDetails,
  MediaSource,
  StepFields,
  TripFields,
} from '../types';

export const PENDING_MEDIA_DIRECTORY = 'pending-media';

export interface Upload {
  source: MediaSource;
  path: string;
  order: number;
  assetId: string | null;
  /** Null until the file is copied to `path`. */
  byteSize: number | null;
  /** Null until the copy is inspected. */
  details: MediaDetails | null;
  sha256: string | null;
}

/** `recordId` is the id of the trip, step, medium or comment that is written. */
export type Write = { tripId: string; recordId: string } & (
  | { operation: 'saveTrip'; stepId: null; isNew: boolean; fields: TripFields }
  | { operation: 'deleteTrip'; stepId: null }
  | {
      operation: 'createStep';
      stepId: string;
      fields: StepFields;
      flags: DraftFlags;
    }
  | {
      operation: 'updateStep';
      stepId: string;
      changes: Partial<StepFields>;
      previousText?: string;
    }
  | { operation: 'deleteStep'; stepId: string }
  | ({ operation: 'uploadMedia'; stepId: string } & Upload)
  | { operation: 'updateMedia'; stepId: string; order: number }
  | { operation: 'deleteMedia'; stepId: string }
  | { operation: 'comment'; stepId: string; text: string }
  | { operation: 'deleteComment'; stepId: null }
  | { operation: 'recordView'; stepId: string; view: ViewRequest }
  | {
      operation: 'markNotificationsRead';
      stepId: null;
      notificationIds: string[];
    }
);

export interface Delivery {
  /** Once true, the server may have applied the write. */
  wasAttempted: boolean;
  attemptCount: number;
  nextAttemptAtMs: number | null;
  errorCode: FailureCode | null;
  isFailed: boolean;
  /**
   * The server's epoch when it accepted the write. The item stays applied on
   * top of the cache until a later sync has stored the result.
   */
  acknowledgedEpoch: string | null;
}

export interface ItemOwner {
  accountId: string;
  /** Names the item after its trip has left the cache. */
  tripTitle: string;
}

export type OutboxItem = Write &
  Delivery &
  ItemOwner & { id: string; sequence: number; createdAt: string };

export type Operation = Write['operation'];
export type ItemOf<Name extends Operation> = Extract<
  OutboxItem,
  { operation: Name }
>;
export type UploadItem = ItemOf<'uploadMedia'>;

export const CLEARED_FAILURE = {
  attemptCount: 0,
  nextAttemptAtMs: null,
  errorCode: null,
  isFailed: false,
} as const;

export function filterItems<Name extends Operation>(
  items: readonly OutboxItem[],
  operation: Name,
): ItemOf<Name>[] {
  return items.filter(
    (item): item is ItemOf<Name> => item.operation === operation,
  );
}

export function findItem<Name extends Operation>(
  items: readonly OutboxItem[],
  operation: Name,
  recordId: string,
): ItemOf<Name> | undefined {
  return filterItems(items, operation).find(item => item.recordId === recordId);
}

export function isPending(item: OutboxItem): boolean {
  return item.acknowledgedEpoch === null;
}

/** An attempted write may have been applied, unless the server refused its values. */
export function isMutable(item: OutboxItem): boolean {
  return !item.wasAttempted || item.errorCode === 'validation_error';
}

export function isNewTrip(item: OutboxItem): boolean {
  return item.operation === 'saveTrip' && item.isNew;
}

export function isImporting(item: OutboxItem): boolean {
  return (
    item.operation === 'uploadMedia' &&
    (item.byteSize === null || item.details === null)
  );
}

/** Views and read marks, which users never see in the outbox. */
export function isSilent(
  item: OutboxItem,
): item is ItemOf<'recordView' | 'markNotificationsRead'> {
  return (
    item.operation === 'recordView' ||
    item.operation === 'markNotificationsRead'
  );
}

/** A write to the step itself or to one of its media. */
export function isStepWrite(item: OutboxItem): boolean {
  return (
    item.stepId !== null && item.operation !== 'comment' && !isSilent(item)
  );
}

export function getMediaKind({
  source,
  details,
}: Pick<Upload, 'source' | 'details'>): MediaKind {
  return (
    details?.kind ??
    (source.type === 'library' ? source.asset.kind : source.kind)
  );
}

function getRank(item: OutboxItem): number {
  if (isNewTrip(item)) {
    return 0;
  }
  if (item.operation === 'createStep') {
    return 1;
  }
  return item.operation === 'uploadMedia' ? 2 : 3;
}

/** Puts the creation of a record before every item that depends on it. */
export function sortItems(items: OutboxItem[]): OutboxItem[] {
  return [...items].sort(
    (left, right) =>
      getRank(left) - getRank(right) || left.sequence - right.sequence,
  );
}
