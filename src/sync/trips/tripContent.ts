import type { CommentRecord, StepRecord, SyncPage } from '../../api/types';
import type { Comment, Step } from '../../domain/types';

/** A trip's steps and comments by id, as the server last reported them. */
export interface TripContent {
  steps: ReadonlyMap<string, Step>;
  comments: ReadonlyMap<string, Comment>;
}

export interface TripChanges {
  steps: Step[];
  deletedStepIds: string[];
  comments: Comment[];
  deletedCommentIds: string[];
}

export const EMPTY_TRIP_CONTENT: TripContent = {
  steps: new Map(),
  comments: new Map(),
};

/** Instants in this one format sort correctly as strings. */
export function normalizeInstant(instant: string): string {
  return new Date(instant).toISOString();
}

export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

function toStep(record: StepRecord): Step {
  return {
    id: record.id,
    tripId: record.tripId,
    authorId: record.authorId,
    position: { lat: record.lat, lon: record.lon },
    placeName: record.placeName,
    takenAt: normalizeInstant(record.takenAt),
    utcOffsetMinutes: record.utcOffsetMinutes,
    text: record.text,
    createdAt: record.createdAt,
    media: record.media,
    syncState: 'synced',
  };
}

export function toComment(record: CommentRecord): Comment {
  return {
    id: record.id,
    stepId: record.stepId,
    authorKind: record.authorKind,
    authorRef: record.authorRef,
    authorName: record.authorName,
    text: record.text,
    createdAt: normalizeInstant(record.createdAt),
    syncState: 'synced',
  };
}

export function toTripChanges(page: SyncPage): TripChanges {
  return {
    steps: page.steps.map(toStep),
    deletedStepIds: page.deletedStepIds,
    comments: page.comments.map(toComment),
    deletedCommentIds: page.deletedCommentIds,
  };
}

function mergeRecords<Value extends { id: string }>(
  records: ReadonlyMap<string, Value>,
  changedRecords: Value[],
  deletedIds: string[],
): ReadonlyMap<string, Value> {
  if (changedRecords.length === 0 && deletedIds.length === 0) {
    return records;
  }
  const merged = new Map(records);
  changedRecords.forEach(record => merged.set(record.id, record));
  deletedIds.forEach(id => merged.delete(id));
  return merged;
}

/** Unchanged records, and maps without a change, keep their identity. */
export function mergeTripChanges(
  content: TripContent,
  changes: TripChanges,
): TripContent {
  return {
    steps: mergeRecords(content.steps, changes.steps, changes.deletedStepIds),
    comments: mergeRecords(
      content.comments,
      changes.comments,
      changes.deletedCommentIds,
    ),
  };
}

export function sortComments(comments: Iterable<Comment>): Comment[] {
  return [...comments].sort(
    (left, right) =>
      compareStrings(left.createdAt, right.createdAt) ||
      compareStrings(left.id, right.id),
  );
}
