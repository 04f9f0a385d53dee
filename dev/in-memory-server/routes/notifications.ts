import { randomUUID } from 'node:crypto';

import type {
  NotificationPage,
  NotificationRecord,
  Schemas,
} from '../../../src/api';
import {
  listRows,
  type CommentRow,
  type Database,
  type NotificationRow,
  type StepRow,
} from '../database';
import { ensure, NO_CONTENT, replyWith } from '../http';
import { findCoverMediaId, listFollowers } from '../queries';
import type { Routes, ServerState } from '../route';

const PAGE_SIZE = 50;

function listMemberIds(database: Database, tripId: string): string[] {
  const trip = database.trips.get(tripId);
  ensure(trip, 'not_found');
  const coauthorIds = Object.keys(trip.coauthors).filter(
    id => trip.coauthors[id],
  );
  return [
    trip.ownerId,
    ...coauthorIds,
    ...listFollowers(database, trip).map(({ id }) => id),
  ];
}

function createNotifications(
  { database, sockets }: ServerState,
  recipientIds: string[],
  stepId: string,
  commentId: string | null,
): void {
  for (const recipientId of recipientIds) {
    const id = randomUUID();
    database.notifications.set(id, {
      id,
      recipientId,
      stepId,
      commentId,
      read: false,
      createdAt: new Date().toISOString(),
    });
    sockets.emitToRecipient('notification:new', recipientId);
  }
}

export function announceStep(state: ServerState, step: StepRow): void {
  if (!step.isAnnounced) {
    step.isAnnounced = true;
    const recipientIds = listMemberIds(state.database, step.tripId).filter(
      id => id !== step.authorId,
    );
    createNotifications(state, recipientIds, step.id, null);
  }
}

export function announceComment(state: ServerState, comment: CommentRow): void {
  const { database } = state;
  const { tripId, stepId } = comment;
  const interestedIds = [
    database.trips.get(tripId)?.ownerId,
    database.steps.get(stepId)?.authorId,
    ...listRows(
      database.comments,
      row => row.stepId === stepId && !row.isDeleted,
    ).map(row => row.authorRef),
  ];
  const recipientIds = listMemberIds(database, tripId).filter(
    id => id !== comment.authorRef && interestedIds.includes(id),
  );
  createNotifications(state, recipientIds, stepId, comment.id);
}

function serializeNotification(
  database: Database,
  row: NotificationRow,
): NotificationRecord {
  const { id, stepId, commentId, read, createdAt } = row;
  const step = database.steps.get(stepId);
  const comment = database.comments.get(commentId ?? '');
  ensure(step, 'not_found');
  return {
    id,
    stepId,
    commentId,
    read,
    createdAt,
    type: comment ? 'new_comment' : 'new_step',
    tripId: step.tripId,
    tripTitle: database.trips.get(step.tripId)?.title ?? '',
    actorName:
      comment?.authorName ?? database.users.get(step.authorId)?.name ?? '',
    placeName: step.isDeleted ? null : step.placeName,
    commentText: comment && !comment.isDeleted ? comment.text : null,
    coverMediaId: step.isDeleted ? null : findCoverMediaId(database, [step]),
  };
}

export const notificationRoutes: Routes = {
  'GET /notifications': ({ database, getCaller, request }) => {
    const { id: callerId } = getCaller();
    const rows = listRows(
      database.notifications,
      row => row.recipientId === callerId,
    ).reverse();
    const startIndex =
      rows.findIndex(row => row.id === request.query.cursor) + 1;
    const pageRows = rows.slice(startIndex, startIndex + PAGE_SIZE);
    return replyWith<NotificationPage>({
      results: pageRows.map(row => serializeNotification(database, row)),
      unreadCount: rows.filter(row => !row.read).length,
      next:
        startIndex + PAGE_SIZE < rows.length
          ? (pageRows.at(-1)?.id ?? null)
          : null,
    });
  },
  'POST /notifications/read': ({ database, getCaller, request }) => {
    const { notificationIds } = request.body as Schemas['MarkReadRequest'];
    const { id: callerId } = getCaller();
    for (const row of database.notifications.values()) {
      row.read ||=
        row.recipientId === callerId && notificationIds.includes(row.id);
    }
    return NO_CONTENT;
  },
  'PUT /push-token': ({ database, getCaller, request }) => {
    database.pushTokens.set(
      getCaller().id,
      (request.body as Schemas['PushTokenRequest']).pushToken,
    );
    return NO_CONTENT;
  },
  'DELETE /push-token': ({ database, getCaller }) => {
    database.pushTokens.delete(getCaller().id);
    return NO_CONTENT;
  },
};
