import type {
  CommentRequest,
  StepPatch,
  StepRequest,
  ViewRequest,
} from '../../../src/api';
import { countCodePoints, MAX_TEXT_LENGTH } from '../../../src/domain/limits';
import {
  canAddStep,
  canDeleteComment,
  canEditStep,
  isAuthor,
} from '../../../src/domain/permissions';
import { getStep, getTrip } from '../access';
import type { StepRow } from '../database';
import { ensure, NO_CONTENT, replyWith } from '../http';
import {
  incrementRevision,
  type RouteContext,
  type Routes,
  type ServerState,
} from '../route';
import { serializeComment, serializeStep } from '../serializers';
import { announceComment, announceStep } from './notifications';

export function getEditableStep(
  { database, getCaller }: RouteContext,
  stepId: string,
): StepRow {
  const step = getStep(database, getCaller(), stepId);
  ensure(canEditStep(getCaller(), step), 'permission_denied');
  return step;
}

export function markStepChanged(
  state: ServerState,
  step: StepRow,
  eventName?: string,
): void {
  const trip = state.database.trips.get(step.tripId);
  ensure(trip, 'not_found');
  step.revision = incrementRevision(state, trip, eventName);
}

export const stepRoutes: Routes = {
  'PUT /steps/{stepId}': context => {
    const { database, getCaller, id } = context;
    const {
      expectedMediaCount = 0,
      placeName = null,
      text = '',
      ...fields
    } = context.request.body as StepRequest;
    getTrip(database, getCaller(), fields.tripId);
    ensure(canAddStep(getCaller()), 'permission_denied');
    ensure(
      countCodePoints(text) <= MAX_TEXT_LENGTH.stepText,
      'validation_error',
    );
    if (!database.steps.has(id)) {
      const step = {
        ...fields,
        id,
        placeName,
        text,
        authorId: getCaller().id,
        createdAt: new Date().toISOString(),
        revision: 0,
        isAnnounced: false,
        isDeleted: false,
      };
      database.steps.set(id, step);
      markStepChanged(context, step, 'step:new');
      if (expectedMediaCount === 0) {
        announceStep(context, step);
      }
    }
    return replyWith(
      serializeStep(database, getStep(database, getCaller(), id), getCaller()),
    );
  },
  'PATCH /steps/{stepId}': context => {
    const step = getEditableStep(context, context.id);
    const { previousText, ...changes } = context.request.body as StepPatch;
    ensure(
      changes.text === undefined ||
        [previousText, changes.text].includes(step.text),
      'edit_conflict',
    );
    markStepChanged(context, Object.assign(step, changes));
    return replyWith(
      serializeStep(context.database, step, context.getCaller()),
    );
  },
  'DELETE /steps/{stepId}': context => {
    if (!context.database.steps.get(context.id)?.isDeleted) {
      const step = getEditableStep(context, context.id);
      step.isDeleted = true;
      markStepChanged(context, step, 'step:deleted');
    }
    return NO_CONTENT;
  },
  'POST /steps/{stepId}/views': ({ database, getCaller, id, request }) => {
    const { deviceId, day } = request.body as ViewRequest;
    getStep(database, getCaller(), id);
    if (!isAuthor(getCaller())) {
      database.views.set(
        id,
        new Set(database.views.get(id)).add(`${deviceId}/${day}`),
      );
    }
    return NO_CONTENT;
  },
  'PUT /comments/{commentId}': context => {
    const { database, id } = context;
    const caller = context.getCaller();
    const { stepId, text } = context.request.body as CommentRequest;
    const { tripId } = getStep(database, caller, stepId);
    ensure(caller.role !== 'linkReader', 'permission_denied');
    ensure(
      text.trim() && countCodePoints(text) <= MAX_TEXT_LENGTH.comment,
      'validation_error',
    );
    let comment = database.comments.get(id);
    if (!comment) {
      comment = {
        id,
        tripId,
        stepId,
        text: text.trim(),
        authorKind: isAuthor(caller) ? 'user' : 'follower',
        authorRef: caller.id,
        authorName: caller.name,
        createdAt: new Date().toISOString(),
        revision: incrementRevision(
          context,
          getTrip(database, caller, tripId),
          'comment:new',
        ),
        isDeleted: false,
      };
      database.comments.set(id, comment);
      announceComment(context, comment);
    }
    ensure(!comment.isDeleted, 'not_found');
    return replyWith(serializeComment(comment));
  },
  'DELETE /comments/{commentId}': context => {
    const caller = context.getCaller();
    const comment = context.database.comments.get(context.id);
    ensure(comment, 'not_found');
    const trip = getTrip(context.database, caller, comment.tripId);
    ensure(canDeleteComment(caller, comment), 'permission_denied');
    comment.isDeleted = true;
    comment.revision = incrementRevision(context, trip);
    return NO_CONTENT;
  },
};
